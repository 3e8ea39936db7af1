export const fetchOutlets = (api, query) => api.get('/outlets', query);
export const fetchSummary = (api, territoryId) =>
  api.get('/outlets/summary', { territoryId });
export const fetchOutlet = (api, id) =>
  api.get(`/outlets/${encodeURIComponent(id)}`);

export const fetchSpecialities = api => api.get('/admin/specialities');
export const findDuplicates = (api, outlet) =>
  api.post('/admin/outlets/duplicates', outlet);
export const createOutlet = (api, outlet) => api.post('/admin/outlets', outlet);
export const updateOutlet = (api, id, change) =>
  api.patch(`/admin/outlets/${id}`, change);
export const updateOutlets = (api, ids, change) =>
  api.patch('/admin/outlets', { ids, ...change });
