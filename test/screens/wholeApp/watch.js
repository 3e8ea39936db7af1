// Waiting for the app, and noting meanwhile what goes wrong: a warning, a failed load, or text
// outside <Text>, which a browser shows and a phone does not.
import { setTimeout as pause } from 'node:timers/promises';
import { format } from 'node:util';
import { screen } from '@testing-library/react-native';
import axios from 'axios';

export const WAIT_MS = 90_000;
const POLL_MS = 10;
const HOLDS_TEXT = ['Text', 'TextInput'];
const FAILED = /could not be (loaded|shown)/;
const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

const problems = new Set();
const laidOut = new WeakSet();
let requests = 0;

export function takeProblems() {
  const found = [...problems];
  problems.clear();
  return found;
}

export function watchConsole() {
  for (const level of ['warn', 'error'])
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => problems.add(format(...args)));
}

export async function watchedRequest(config) {
  requests++;
  try {
    const reply = await axios.getAdapter('fetch')(config);
    if (reply.status >= 400)
      problems.add(`${config.url} answered ${reply.status}`);
    return reply;
  } finally {
    requests--;
  }
}

const isNative = ({ type }) => typeof type === 'string';
const nativeViews = () => screen.UNSAFE_root.findAll(isNative);

const textsIn = view =>
  view.children.flatMap(child => {
    if (typeof child === 'string') return child;
    return isNative(child) ? [] : textsIn(child);
  });

function inspect(view) {
  for (const text of textsIn(view)) {
    if (!HOLDS_TEXT.includes(view.type))
      problems.add(`"${text}" is in <${view.type}>, outside <Text>`);
    if (FAILED.test(text)) problems.add(text);
  }
  // Jest lays nothing out, and some views draw their content only once they have a size.
  if (!laidOut.has(view)) {
    laidOut.add(view);
    view.props.onLayout?.({ nativeEvent: { layout: LAYOUT }, persist() {} });
  }
}

// Resolves to the first truthy result of `attempt(views)`.
export async function until(wanted, attempt) {
  const deadline = Date.now() + WAIT_MS;
  do {
    await pause(POLL_MS);
    const views = nativeViews();
    views.forEach(inspect);
    const result = attempt(views);
    if (result) return result;
  } while (Date.now() < deadline);
  const shown = nativeViews().flatMap(textsIn).join(' | ');
  throw new Error(`Gave up waiting for ${wanted}. Shown: ${shown}`);
}

// Three times in a row, since a reply or a size may lead to the next request.
export async function settle() {
  let calm = 0;
  await until('the screen to load', views => {
    const spinning = views.some(view => view.type === 'ActivityIndicator');
    calm = requests || spinning ? 0 : calm + 1;
    return calm === 3;
  });
}
