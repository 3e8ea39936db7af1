const CONTROLS = 'input, select, textarea, [tabindex="0"]';

export function focusField(view) {
  view.querySelector(CONTROLS)?.focus({ preventScroll: true });
}

// Brings someone who works by keyboard into a view, so that they need not Tab their way there.
export function takeFocus(view) {
  const held = document.activeElement;
  if (held.matches(':focus-visible') && !view.contains(held)) {
    view.tabIndex = -1;
    view.focus({ preventScroll: true });
  }
}

// Deferred, since a dialog below this one would otherwise take the focus back.
export function focusFirstControl(view) {
  setTimeout(() => {
    const body = view.querySelector('[data-body]');
    if (!body.contains(document.activeElement)) focusField(body);
  });
}

// Scrolls back to the top of a view that has been read to its end.
export function showStart(view) {
  if (view.getBoundingClientRect().top < 0) view.scrollIntoView();
}
