export const fetchTerritories = api => api.get('/admin/territories');
export const saveTerritory = (api, id, territory) =>
  id
    ? api.put(`/admin/territories/${id}`, territory)
    : api.post('/admin/territories', territory);
