// The whole app, as a phone starts it, against the real server.
import { fork } from 'node:child_process';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import App from '../../../App';
import { stopApp } from '../../../src/Controller/AppController.js';
import device from '../../../src/Core/device';
import { createStore } from '../../../src/Redux/store.js';
import { clientFor } from '../../support/client.js';
import { wipeStorage } from '../doubles/asyncStorage';
import { setConnection } from '../doubles/netInfo';
import { find, press, type } from './controls';
import {
  settle,
  takeProblems,
  WAIT_MS,
  watchConsole,
  watchedRequest,
} from './watch';

// App.js makes its store once. Each launch fills that object anew, so only storage outlasts a restart.
jest.mock('../../../src/Redux/store.js', () => {
  const shell = {};
  return { createStore: () => shell };
});
const store = createStore();
const real = jest.requireActual('../../../src/Redux/store.js');

const SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.setTimeout(600_000);

export const server = {};

export const clientOf = email =>
  clientFor(server.url).signIn({ email, password: server.password });

export function launch() {
  Object.assign(store, real.createStore(device));
  return renderAsync(<App />);
}

export async function restart() {
  await settle();
  store.dispatch(stopApp());
  await screen.unmountAsync();
  await launch();
}

export async function signIn(email) {
  await launch();
  await type('Server address', server.url);
  await type('E-mail', email);
  await type('Password', server.password);
  await press('Sign in');
  await find('Open menu');
  await settle();
}

const firstMessageOf = child =>
  new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The server did not start')));
  });

// `kind` is one of the companies in serverForJest.js. Both clocks start at `now`.
export function withCompany(kind, now) {
  let child;
  beforeAll(async () => {
    child = fork(
      require.resolve('../../support/serverForJest.js'),
      [kind, now],
      { execArgv: [] },
    );
    Object.assign(server, await firstMessageOf(child));
    Object.assign(device, {
      now: () => Date.now() + server.clockOffset,
      adapter: watchedRequest,
      deadlineMs: WAIT_MS,
      hashCost: { N: 2, r: 1, p: 1, dkLen: 32 },
    });
    AppState.currentState = 'active';
    Dimensions.set({ window: SIZE, screen: SIZE });
    // Replies and timers come when they come, as on a phone, and not inside `act`.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    watchConsole();
  });
  afterEach(() => {
    store.dispatch(stopApp());
    wipeStorage();
    setConnection('wifi');
    expect(takeProblems()).toEqual([]);
  });
  afterAll(() => child.kill());
}
