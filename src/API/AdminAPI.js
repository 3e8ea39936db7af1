import { XLSX_TYPE } from '../../domain/values/mediaTypes.js';
import { DIRECTORY, mutation, query } from './endpoints.js';

export const fetchUsers = query(api => api.get('/admin/users'));
export const saveUser = mutation(
  (api, id, user) =>
    id ? api.patch(`/admin/users/${id}`, user) : api.post('/admin/users', user),
  [DIRECTORY],
);
export const saveUsersExport = (api, files) =>
  api.authorized(headers =>
    files.saveDownload({
      name: 'users.xlsx',
      type: XLSX_TYPE,
      url: api.urlOf('/admin/users/export?format=xlsx'),
      headers,
    }),
  );
export const issueCodes = mutation((api, userIds) =>
  api.post('/one-time-codes', { userIds }),
);
export const fetchHandover = query((api, id, date) =>
  api.get(`/admin/users/${id}/handover`, { date }),
);
export const saveHandover = mutation(
  (api, id, handover) => api.post(`/admin/users/${id}/handover`, handover),
  [DIRECTORY],
);
export const saveProduct = mutation(
  (api, id, product) =>
    id
      ? api.patch(`/admin/products/${id}`, product)
      : api.post('/admin/products', product),
  [DIRECTORY],
);
export const fetchAllowances = query(api => api.get('/admin/allowances'));
export const saveAllowances = mutation((api, rates) =>
  api.put('/admin/allowances', rates),
);
export const changeAllowance = mutation((api, { category, from }, change) =>
  api.patch(`/admin/allowances/${category}/${from}`, change),
);
export const removeAllowance = mutation((api, { category, from }) =>
  api.delete(`/admin/allowances/${category}/${from}`),
);
export const saveSettings = mutation(
  (api, settings) => api.patch('/admin/settings', settings),
  [DIRECTORY],
);
export const saveHoliday = mutation(
  (api, { date, name }) => api.put(`/admin/holidays/${date}`, { name }),
  [DIRECTORY],
);
export const removeHoliday = mutation(
  (api, date) => api.delete(`/admin/holidays/${date}`),
  [DIRECTORY],
);
export const fetchAuditLog = query((api, page) =>
  api.get('/admin/audit-log', { page }),
);
export const fetchBackups = query(api => api.get('/admin/backups'));
export const saveBackup = (api, files, name) =>
  api.authorized(headers =>
    files.saveDownload({
      name,
      type: 'application/octet-stream',
      url: api.urlOf(`/admin/backups/${name}`),
      headers,
    }),
  );
