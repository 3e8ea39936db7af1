import { query } from './endpoints.js';

export const readMonth = query((api, month) =>
  api.get(`/history/months/${month}`),
);
