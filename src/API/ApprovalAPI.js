import { mutation, query } from './endpoints.js';

export const listRequests = query((api, show) =>
  api.get('/approvals', { show, include: 'dayRevision' }),
);

export const readRequest = query((api, kind, id) =>
  api.get(`/approvals/${kind}/${id}`),
);

// `rev` makes the server refuse a decision on something that changed after it was looked at.
export const decide = mutation((api, { kind, id, rev }, decision, comment) =>
  api.post(`/approvals/${kind}/${id}`, { decision, comment, rev }),
);

// `change` is 'shorten' or 'cancel'.
export const amendLeave = mutation((api, id, change, body) =>
  api.post(`/approvals/leave/${id}/${change}`, body),
);

export const cancelRevision = mutation((api, id, comment) =>
  api.post(`/approvals/dayRevision/${id}/cancel`, { comment }),
);
