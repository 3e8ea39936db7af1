export const fetchDays = (api, repId, from, to) =>
  api.get(`/reps/${encodeURIComponent(repId)}/days`, { from, to });

export const fetchDayDetail = (api, repId, date) =>
  api.get(`/reps/${encodeURIComponent(repId)}/days/${date}`);
