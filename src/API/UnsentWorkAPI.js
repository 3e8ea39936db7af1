export const fetchAll = api => api.get('/admin/unsent-work');
export const fetchOne = (api, id) => api.get(`/admin/unsent-work/${id}`);
export const decide = (api, id, decision, comment) =>
  api.post(`/admin/unsent-work/${id}`, { decision, comment });
