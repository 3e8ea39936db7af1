import { useDeferredValue } from 'react';

// For what lies off the screen at first. It is drawn just after the first frame, which then comes sooner.
export default function Later({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
