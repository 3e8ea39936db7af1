import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';

// True while the browser lays the page out for printing, which it does without waiting for a redraw.
export default function useOnPaper() {
  const [onPaper, setOnPaper] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const follow = ({ type }) =>
      flushSync(() => setOnPaper(type === 'beforeprint'));
    for (const type of ['beforeprint', 'afterprint'])
      window.addEventListener(type, follow, { signal: listening.signal });
    return () => listening.abort();
  }, []);
  return onPaper;
}
