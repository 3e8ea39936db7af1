import { mutation, query } from './endpoints.js';

export const fetchLimits = query(api => api.get('/admin/exception-limits'));
export const saveLimits = mutation((api, change) =>
  api.patch('/admin/exception-limits', change),
);
