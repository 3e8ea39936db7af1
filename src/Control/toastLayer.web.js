// In a browser the library shows a toast only after measuring it, some frames after what it reports.
import { useSyncExternalStore } from 'react';

let shown = null;
let timer;
let redraw;

export function show(content, visibilityTime) {
  shown = content;
  clearTimeout(timer);
  if (content) timer = setTimeout(hide, visibilityTime);
  redraw?.();
}

export const hide = () => show(null);

function subscribe(listener) {
  redraw = listener;
  return () => (redraw = null);
}

export function ToastLayer({ bottom }) {
  const content = useSyncExternalStore(subscribe, () => shown);
  return (
    <div className="toasts" style={{ bottom }}>
      {content}
    </div>
  );
}
