import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import Slide from '../../src/Component/Detailing/Items/Slide';

jest.useFakeTimers();

async function show(kind) {
  const listeners = [];
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    listeners.push(listener);
    return { remove() {} };
  });
  let seconds = 0;
  const uri = `file:///detailing/${kind}`;
  await renderAsync(
    <Slide
      asset={{ kind, name: 'Leaflet' }}
      uri={uri}
      onShown={step => (seconds += step)}
    />,
  );
  const view = () => screen.getByTestId(kind).props;
  expect(view().source).toEqual({ uri });
  return {
    view,
    counted: () => seconds,
    fire: (event, ...args) => act(async () => view()[event](...args)),
    moveApp: state =>
      act(async () => {
        AppState.currentState = state;
        listeners.forEach(listener => listener(state));
      }),
  };
}

const wait = seconds =>
  act(async () => jest.advanceTimersByTime(seconds * 1000));

test('a PDF counts from when it has loaded, and not behind another app', async () => {
  const { counted, fire, moveApp } = await show('pdf');
  await wait(5);
  await fire('onLoadComplete', 2, '/detailing/pdf', { width: 1, height: 1 });
  await wait(3);
  await moveApp('background');
  await wait(60);
  await moveApp('active');
  await wait(1);
  expect(counted()).toBe(4);
});

test('a video counts what it played, and pauses behind another app', async () => {
  const { view, counted, fire, moveApp } = await show('video');
  for (const currentTime of [0.5, 1, 20, 20.5, 2])
    await fire('onProgress', { currentTime, playableDuration: 40 });
  expect(view().paused).toBe(false);
  await moveApp('background');
  expect(view().paused).toBe(true);
  await wait(60);
  expect(counted()).toBe(1.5);
});

test.each([
  ['pdf', new Error('Load pdf failed')],
  ['video', { error: { errorString: 'Source error' } }],
])('a broken %s says so and counts nothing', async (kind, failure) => {
  const { counted, fire } = await show(kind);
  await fire('onError', failure);
  await wait(5);
  expect(screen.getByText('This file cannot be shown')).toBeTruthy();
  expect(counted()).toBe(0);
});
