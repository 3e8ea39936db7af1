import { useState } from 'react';
import { reportCsvUrl } from '../../API/ReportAPI.js';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { useServices } from '../../Hooks/useServices.js';

// Saves every row of the report that is shown, in its order.
export function useExport(report, query) {
  const { api, device } = useServices();
  const [exporting, setExporting] = useState(false);

  async function exportCsv() {
    const { name, from, to } = report;
    setExporting(true);
    try {
      const saved = await api.authorized(headers =>
        device.files.saveDownload({
          name: `${name}-${from}-to-${to}.csv`,
          url: reportCsvUrl(api, name, query),
          headers,
        }),
      );
      if (saved) toast('Report exported');
    } catch (error) {
      toastFailure(error);
    } finally {
      setExporting(false);
    }
  }

  return { exportCsv, exporting };
}
