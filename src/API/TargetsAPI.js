import { mutation, query } from './endpoints.js';

// A company's year can take longer than the usual deadline.
const BULK = { deadlineMs: 120_000 };

export const fetchTargets = query((api, scope) =>
  api.get('/admin/targets', scope),
);
export const saveTargets = mutation((api, changes) =>
  api.put('/admin/targets', changes, BULK),
);
export const previewTool = (api, tool, request) =>
  api.post(`/admin/targets/${tool}/preview`, request, BULK);
export const fetchTopDownBases = query((api, period) =>
  api.get('/admin/targets/top-down', period),
);
export const fetchHistory = query((api, filter) =>
  api.get('/admin/targets/history', filter),
);
export const exportUrl = (api, scope) =>
  api.urlOf('/admin/targets/export', scope);

export const fetchNorms = query(api => api.get('/admin/norms'));
export const saveNorms = mutation((api, { fromMonth, ...norms }) =>
  api.put(`/admin/norms/${fromMonth}`, norms),
);
export const changeNorms = mutation((api, fromMonth, change) =>
  api.patch(`/admin/norms/${fromMonth}`, change),
);
export const removeNorms = mutation((api, fromMonth) =>
  api.delete(`/admin/norms/${fromMonth}`),
);
