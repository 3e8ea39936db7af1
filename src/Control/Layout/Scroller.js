import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

// Room for a field's label above it, and for its error or hint below.
const MARGIN = 36;
// Lower than any keyboard, and higher than a notice that appears in a footer.
const KEYBOARD_FROM = 120;

// The scroll view component to use. A bottom sheet provides its own.
export const ScrollBase = createContext(ScrollView);

// `reveal(view)` scrolls the nearest Scroller just far enough to show the view.
export const Reveal = createContext(() => {});

// The body of a screen or sheet. When the keyboard takes its room, it keeps the field being typed in in view.
export default function Scroller({ ref, ...props }) {
  const Base = useContext(ScrollBase);
  const scroller = useRef(null);
  const focused = useRef(null);
  const height = useRef(0);
  useImperativeHandle(ref, () => scroller.current);

  const { current: reveal } = useRef(view => {
    const frame = scroller.current.getBoundingClientRect();
    const { top, bottom } = view.getBoundingClientRect();
    const by = Math.min(
      top - MARGIN - frame.top,
      Math.max(0, bottom + MARGIN - frame.bottom),
    );
    const y = Math.max(0, scroller.current.scrollTop + by);
    if (by) scroller.current.scrollTo({ y, animated: false });
  });

  function onLayout({ nativeEvent: { layout } }) {
    const lost = height.current - layout.height;
    height.current = layout.height;
    if (lost > KEYBOARD_FROM && focused.current?.isConnected)
      reveal(focused.current);
  }

  function onFocus(event) {
    // The screen behind a sheet must not scroll to the sheet's fields.
    event.stopPropagation();
    focused.current = event.target;
  }

  return (
    <Reveal value={reveal}>
      <Base
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={onLayout}
        onFocus={onFocus}
        onBlur={() => (focused.current = null)}
        {...props}
      />
    </Reveal>
  );
}
