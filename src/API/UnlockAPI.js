export const fetchRequests = api => api.get('/admin/unlock-requests');

export const decideRequest = (api, id, decision, comment) =>
  api.post(`/admin/unlock-requests/${id}`, { decision, comment });

export const unlockDays = (api, run) => api.post('/admin/dcr-unlocks/run', run);

export const lockDay = (api, repId, date) =>
  api.post('/admin/dcr-locks', { repId, date });

export const fetchLog = (api, query) => api.get('/admin/dcr-unlocks', query);
