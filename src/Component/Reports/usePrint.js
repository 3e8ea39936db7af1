import { useEffect, useState } from 'react';
import { runReport } from '../../API/ReportAPI.js';
import { toastFailure } from '../../Control/Overlay/toast';
import { print } from '../../Core/print';
import { useAction } from '../../Hooks/useAction.js';
import { useFetch } from '../../Hooks/useServer.js';

export const PRINTED_ROWS = 1000;

// Prints more than the page of rows that is shown. The screen draws `printed` while there is one.
export function usePrint(name, query) {
  const fetchReport = useFetch(runReport);
  const { run, busy } = useAction(toastFailure);
  const [printed, setPrinted] = useState(null);

  useEffect(() => {
    if (!printed) return undefined;
    // Outside React's own work, so that the page can still be redrawn for paper.
    const timer = setTimeout(() => {
      print();
      setPrinted(null);
    });
    return () => clearTimeout(timer);
  }, [printed]);

  const start = () =>
    run(() =>
      fetchReport(name, { ...query, limit: PRINTED_ROWS }).then(setPrinted),
    );
  return { printed, start, busy };
}
