import { notOurServer } from './client.js';

// It all goes in one request, which may hold months of work.
const HAND_OVER_DEADLINE_MS = 3 * 60_000;

async function withToken(reply) {
  if (typeof (await reply).token !== 'string') throw notOurServer();
  return reply;
}

export const logIn = (api, credentials) =>
  withToken(api.open('post', '/auth/login', credentials));
export const refresh = (api, refreshToken) =>
  withToken(api.open('post', '/auth/refresh', { refreshToken }));
export const logOut = (api, refreshToken) =>
  api.open('post', '/auth/logout', { refreshToken });

export async function fetchSessionStatus(api, deviceKey) {
  const status = await api.open('post', '/auth/standing', { deviceKey });
  if (status.revoked === undefined) throw notOurServer();
  return status;
}

// Resolves to the state of the work on the server.
export async function handOver(api, deviceKey, lists) {
  const { unsentWork } = await api.open('post', '/auth/unsent-work', lists, {
    headers: { Authorization: `Bearer ${deviceKey}` },
    deadlineMs: HAND_OVER_DEADLINE_MS,
  });
  if (!unsentWork) throw notOurServer();
  return unsentWork;
}

export const fetchSetup = api => api.open('get', '/auth/setup');
export const completeSetup = (api, admin) =>
  api.open('post', '/auth/setup', admin);
export const redeemCode = (api, use) => api.open('post', '/auth/code', use);
export const changePassword = (api, passwords) =>
  api.post('/auth/password', passwords);
