import { mutation, query } from './endpoints.js';

export const fetchLikelyPairs = query((api, territoryId) =>
  api.get('/admin/outlets/duplicates', { territoryId }),
);
export const mergeOutlet = mutation((api, id, into) =>
  api.post(`/admin/outlets/${id}/merge`, { into }),
);
export const markDistinct = mutation((api, id, from) =>
  api.post(`/admin/outlets/${id}/distinct`, { from }),
);

export const fetchListChanges = query((api, params) =>
  api.get('/list-changes', params),
);
export const undoListChange = mutation((api, { outletId, kind, date }) =>
  api.post('/list-changes/undo', { outletId, kind, date }),
);
