import { query } from './endpoints.js';

const pathOf = name => `/admin/reports/${encodeURIComponent(name)}`;

export const listReports = query(api => api.get('/admin/reports'));

export const readOutlook = query((api, filters) =>
  api.get('/admin/overview/outlook', filters),
);

export const runReport = query((api, name, params) =>
  api.get(pathOf(name), params),
);

export const reportUrl = (api, name, params) => api.urlOf(pathOf(name), params);

export const readToday = query((api, team) =>
  api.get('/admin/overview/today', team),
);

export const readPeriod = query((api, period) =>
  api.get('/admin/overview/period', period),
);
