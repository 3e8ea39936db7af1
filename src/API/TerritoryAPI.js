import { DIRECTORY, mutation, query } from './endpoints.js';

export const fetchTerritories = query(api => api.get('/admin/territories'));
export const saveTerritory = mutation(
  (api, id, territory) =>
    id
      ? api.patch(`/admin/territories/${id}`, territory)
      : api.post('/admin/territories', territory),
  [DIRECTORY],
);
export const fetchUnusedAreaIds = query((api, id) =>
  api.get(`/admin/territories/${id}/unused-areas`),
);
export const removeTerritory = mutation(
  (api, id) => api.delete(`/admin/territories/${id}`),
  [DIRECTORY],
);
