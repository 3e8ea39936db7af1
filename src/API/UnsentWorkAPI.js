import { mutation, query } from './endpoints.js';

export const fetchAll = query(api => api.get('/admin/unsent-work'));
export const fetchOne = query((api, id, until) =>
  api.get(`/admin/unsent-work/${id}`, { until }),
);
export const decide = mutation((api, id, decision) =>
  api.post(`/admin/unsent-work/${id}`, decision),
);
