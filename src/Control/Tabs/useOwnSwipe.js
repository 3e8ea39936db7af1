import { createContext, useContext } from 'react';

// `hold(true)` keeps the tabs around from being swiped.
export const HoldPages = createContext(() => {});

// The props of a view that follows a finger sideways. A swipe that begins in it changes no tab.
export default function useOwnSwipe() {
  const hold = useContext(HoldPages);
  return {
    onTouchStart: () => hold(true),
    onTouchEnd: () => hold(false),
    onTouchCancel: () => hold(false),
  };
}
