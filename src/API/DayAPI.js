import { query } from './endpoints.js';

export const fetchDays = query((api, repId, from, to) =>
  api.get(`/reps/${encodeURIComponent(repId)}/days`, { from, to }),
);

export const fetchDayDetail = query((api, repId, date) =>
  api.get(`/reps/${encodeURIComponent(repId)}/days/${date}`),
);
