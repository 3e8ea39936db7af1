import { useState } from 'react';
import { XLSX_TYPE } from '../../../domain/values/mediaTypes.js';
import { reportUrl } from '../../API/ReportAPI.js';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { useServices } from '../../Hooks/useServices.js';

// Saves every row of the report that is shown, in its order, as `query.format`.
export function useExport(report, query) {
  const { api, device } = useServices();
  const [saving, setSaving] = useState(false);

  async function save() {
    const { name, from, to } = report;
    setSaving(true);
    try {
      const saved = await api.authorized(headers =>
        device.files.saveDownload({
          name: `${name}-${from}-to-${to}.${query.format}`,
          ...(query.format === 'xlsx' && { type: XLSX_TYPE }),
          url: reportUrl(api, name, query),
          headers,
        }),
      );
      if (saved) toast('Report exported');
    } catch (error) {
      toastFailure(error);
    } finally {
      setSaving(false);
    }
  }

  return { save, saving };
}
