const pathOf = name => `/admin/reports/${encodeURIComponent(name)}`;

export const listReports = api => api.get('/admin/reports');

export const runReport = (api, name, query) => api.get(pathOf(name), query);

export const reportCsvUrl = (api, name, query) =>
  api.urlOf(pathOf(name), { ...query, format: 'csv' });

export const readToday = api => api.get('/admin/overview/today');

export const readPeriod = (api, period) =>
  api.get('/admin/overview/period', period);
