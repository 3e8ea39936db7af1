import { mutation, query } from './endpoints.js';

export const fetchRequests = query(api => api.get('/admin/unlock-requests'));

export const decideRequest = mutation((api, id, decision, comment) =>
  api.post(`/admin/unlock-requests/${id}`, { decision, comment }),
);

export const unlockDays = mutation((api, run) =>
  api.post('/admin/dcr-unlocks/run', run),
);

export const lockDay = mutation((api, repId, date) =>
  api.post('/admin/dcr-locks', { repId, date }),
);

export const fetchLog = query((api, params) =>
  api.get('/admin/dcr-unlocks', params),
);
