export const readMonth = (api, month) => api.get(`/history/months/${month}`);
