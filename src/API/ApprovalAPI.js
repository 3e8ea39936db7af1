export const listRequests = (api, show) => api.get('/approvals', { show });

export const readRequest = (api, kind, id) =>
  api.get(`/approvals/${kind}/${id}`);

// `rev` makes the server refuse a decision on something that changed after it was looked at.
export const decide = (api, { kind, id, rev }, decision, comment) =>
  api.post(`/approvals/${kind}/${id}`, { decision, comment, rev });

// `change` is 'shorten' or 'cancel'.
export const amendLeave = (api, id, change, body) =>
  api.post(`/approvals/leave/${id}/${change}`, body);
