export const fetchTargets = (api, scope) => api.get('/admin/targets', scope);
export const saveTargets = (api, changes) => api.put('/admin/targets', changes);
export const previewTool = (api, tool, request) =>
  api.post(`/admin/targets/${tool}/preview`, request);
export const fetchHistory = (api, filter) =>
  api.get('/admin/targets/history', filter);
export const exportUrl = (api, scope) =>
  api.urlOf('/admin/targets/export', scope);

export const fetchNorms = api => api.get('/admin/norms');
export const saveNorms = (api, { fromMonth, ...norms }) =>
  api.put(`/admin/norms/${fromMonth}`, norms);
export const removeNorms = (api, fromMonth) =>
  api.delete(`/admin/norms/${fromMonth}`);
