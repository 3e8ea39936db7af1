import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { Provider, useStore } from 'react-redux';
import Covered from '../Control/Layout/Covered';

// Only the screen on top follows the store's changes, and another catches up as it is uncovered. Otherwise saving
// a call would also redraw its closing form and Home, which from the daily report takes a quarter more processor time.
// The stack's `freezeOnBlur` does nothing in a browser.
export default function Scene({ navigation, children }) {
  const store = useStore();
  const covered = !useIsFocused();
  const catchUp = useRef(null);
  const [whileOnTop] = useState(() => ({
    ...store,
    subscribe(listener) {
      catchUp.current = listener;
      return store.subscribe(() => navigation.isFocused() && listener());
    },
  }));
  useLayoutEffect(() => {
    if (!covered) catchUp.current?.();
  }, [covered]);
  return (
    <Provider store={whileOnTop}>
      <Covered value={covered}>{children}</Covered>
    </Provider>
  );
}
