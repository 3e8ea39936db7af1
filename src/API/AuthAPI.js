import { notOurServer } from './client.js';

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
export const fetchSetup = api => api.open('get', '/auth/setup');
export const completeSetup = (api, admin) =>
  api.open('post', '/auth/setup', admin);
export const changePassword = (api, passwords) =>
  api.post('/auth/password', passwords);
