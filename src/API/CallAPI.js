import { query } from './endpoints.js';

export const getCall = query((api, id) =>
  api.get(`/calls/${encodeURIComponent(id)}`),
);
