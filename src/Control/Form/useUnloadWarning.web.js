import { useEffect } from 'react';

export default function useUnloadWarning(active) {
  useEffect(() => {
    const warn = event => active && event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}
