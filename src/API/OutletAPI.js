import { mutation, query } from './endpoints.js';

export const fetchOutlets = query((api, params) => api.get('/outlets', params));
export const fetchSummary = query((api, territoryId) =>
  api.get('/outlets/summary', { territoryId }),
);
export const fetchOutlet = query((api, id, period) =>
  api.get(`/outlets/${encodeURIComponent(id)}`, period),
);
export const fetchVisits = query((api, id) => api.get(`/outlets/${id}/visits`));
export const fetchFigures = query((api, id) =>
  api.get(`/outlets/${id}/figures`),
);

export const fetchSpecialities = query(api => api.get('/admin/specialities'));
export const findDuplicates = (api, outlet) =>
  api.post('/admin/outlets/duplicates', outlet);
export const createOutlet = mutation((api, outlet) =>
  api.post('/admin/outlets', outlet),
);
export const updateOutlet = mutation((api, id, change) =>
  api.patch(`/admin/outlets/${id}`, change),
);
export const updateOutlets = mutation((api, ids, change) =>
  api.patch('/admin/outlets', { ids, ...change }),
);
