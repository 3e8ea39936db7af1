/* eslint-env browser */
/* global CLOCK_OFFSET_MS */
// Runs in the page, before the app. It sets the clock and the network's state, notes faults, and finds elements.
import { Ivya } from 'ivya';

const RealDate = Date;
const now = () => RealDate.now() + CLOCK_OFFSET_MS;
window.Date = new Proxy(RealDate, {
  construct: (target, args) => new RealDate(...(args.length ? args : [now()])),
  get: (target, key) => (key === 'now' ? now : target[key]),
});

Object.defineProperty(navigator, 'onLine', {
  get: () => !localStorage.getItem('offline'),
});

const faults = () => JSON.parse(localStorage.getItem('faults') ?? '[]');
const note = fault =>
  localStorage.setItem('faults', JSON.stringify([...faults(), fault]));
window.addEventListener('error', event => note(event.message));
window.addEventListener('unhandledrejection', event => note(`${event.reason}`));
document.addEventListener('securitypolicyviolation', event =>
  note(`${event.violatedDirective} blocked ${event.blockedURI}`),
);

const all = selector =>
  Ivya.create({
    browser: navigator.userAgent.includes('Firefox') ? 'firefox' : 'webkit',
  }).queryLocatorSelectorAll(selector);

// As a choice from the browser's own list or calendar does.
function choose(field, value) {
  const { set } = Object.getOwnPropertyDescriptor(
    Object.getPrototypeOf(field),
    'value',
  );
  set.call(field, value);
  for (const name of ['input', 'change'])
    field.dispatchEvent(new Event(name, { bubbles: true }));
  return 'chosen';
}

// An action gives null while its element is not ready for it.
window.probe = {
  faults,
  setOnline(online) {
    localStorage.setItem('offline', online ? '' : 'yes');
    window.dispatchEvent(new Event(online ? 'online' : 'offline'));
  },
  texts: selector => all(selector).map(element => element.innerText.trim()),

  // Where a tap would reach the element, and nothing that lies over it.
  target(selector) {
    const [element] = all(selector);
    if (!element || element.matches(':disabled, [aria-disabled=true]'))
      return null;
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2].map(Math.round);
    if (element.contains(document.elementFromPoint(x, y))) return { x, y };
    // Only when out of reach, since centring it again can keep it moving.
    element.scrollIntoView({ block: 'center', behavior: 'instant' });
    return null;
  },

  // Leaves a text field ready for the keyboard.
  fill(selector, text) {
    const [field] = all(selector);
    if (!field) return null;
    if (['date', 'time'].includes(field.type)) return choose(field, text);
    field.focus();
    field.select();
    return document.activeElement === field ? 'focused' : null;
  },

  select(selector, wanted) {
    const [field] = all(selector);
    const option = [...(field?.options ?? [])].find(
      ({ label, value }) => label === wanted.label || value === wanted,
    );
    return option ? choose(field, option.value) : null;
  },
};
