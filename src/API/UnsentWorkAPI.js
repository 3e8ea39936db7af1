export const fetchAll = api => api.get('/admin/unsent-work');
export const fetchOne = (api, id, until) =>
  api.get(`/admin/unsent-work/${id}`, { until });
export const decide = (api, id, decision) =>
  api.post(`/admin/unsent-work/${id}`, decision);
