export const getCall = (api, id) => api.get(`/calls/${encodeURIComponent(id)}`);
