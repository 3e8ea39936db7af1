export const fetchTerritories = api => api.get('/admin/territories');
export const saveTerritory = (api, id, territory) =>
  id
    ? api.patch(`/admin/territories/${id}`, territory)
    : api.post('/admin/territories', territory);
export const fetchUnusedAreaIds = (api, id) =>
  api.get(`/admin/territories/${id}/unused-areas`);
export const removeTerritory = (api, id) =>
  api.delete(`/admin/territories/${id}`);
