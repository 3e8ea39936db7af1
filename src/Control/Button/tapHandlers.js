// The first half of a double tap may open a screen or remove a row. The second must not then press
// whatever has come to lie in that place.
const DOUBLE_TAP_MS = 500;
const SAME_PLACE = 24;

let before = {};
let byFinger = false;

function onTouchStart() {
  byFinger = true;
}

function isStray({ currentTarget: control, nativeEvent }) {
  const { pageX: x, pageY: y, detail, timestamp, timeStamp } = nativeEvent;
  const at = timestamp ?? timeStamp;
  // The system counts a mouse's clicks, at the speed that its user has set.
  const isSecond = byFinger ? at - before.at < DOUBLE_TAP_MS : detail > 1;
  byFinger = false;
  const strays =
    isSecond &&
    control !== before.control &&
    Math.hypot(x - before.x, y - before.y) < SAME_PLACE;
  if (!strays) before = { control, x, y, at };
  return strays;
}

export default function tapHandlers(onPress) {
  return {
    onTouchStart,
    onPress: event => (event && isStray(event) ? undefined : onPress?.(event)),
  };
}
