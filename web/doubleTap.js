// The first half of a double tap may open a screen or remove a row. The second must not then press
// whatever has come to lie in that place.
const SAME_PLACE_PX = 20;

let before = {};

window.addEventListener(
  'click',
  event => {
    const { detail, clientX: x, clientY: y, target } = event;
    const control = target.closest('[data-touch]');
    const strays =
      detail > 1 &&
      before.control &&
      before.control !== control &&
      Math.hypot(x - before.x, y - before.y) < SAME_PLACE_PX;
    before = { control, x, y };
    if (strays) {
      event.preventDefault();
      event.stopPropagation();
    }
  },
  { capture: true },
);
