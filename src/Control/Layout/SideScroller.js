import { createContext, useContext } from 'react';
import { ScrollView } from 'react-native';

// `hold(true)` keeps the tabs around from being swiped.
export const HoldPages = createContext(() => {});

// A strip or table that scrolls sideways. A swipe that begins in it is its own.
export default function SideScroller(props) {
  const hold = useContext(HoldPages);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      onTouchStart={() => hold(true)}
      onTouchEnd={() => hold(false)}
      onTouchCancel={() => hold(false)}
      {...props}
    />
  );
}
