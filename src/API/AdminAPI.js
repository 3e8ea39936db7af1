export const fetchUsers = api => api.get('/admin/users');
export const saveUser = (api, id, user) =>
  id ? api.patch(`/admin/users/${id}`, user) : api.post('/admin/users', user);
export const saveProduct = (api, id, product) =>
  id
    ? api.patch(`/admin/products/${id}`, product)
    : api.post('/admin/products', product);
export const fetchAllowances = api => api.get('/admin/allowances');
export const saveAllowances = (api, rates) =>
  api.put('/admin/allowances', rates);
export const changeAllowance = (api, { category, from }, change) =>
  api.patch(`/admin/allowances/${category}/${from}`, change);
export const removeAllowance = (api, { category, from }) =>
  api.delete(`/admin/allowances/${category}/${from}`);
export const saveSettings = (api, settings) =>
  api.patch('/admin/settings', settings);
export const saveHoliday = (api, { date, name }) =>
  api.put(`/admin/holidays/${date}`, { name });
export const removeHoliday = (api, date) =>
  api.delete(`/admin/holidays/${date}`);
export const fetchAuditLog = (api, page) =>
  api.get('/admin/audit-log', { page });
export const fetchBackups = api => api.get('/admin/backups');
export const saveBackup = (api, files, name) =>
  api.authorized(headers =>
    files.saveDownload({
      name,
      type: 'application/octet-stream',
      url: api.urlOf(`/admin/backups/${name}`),
      headers,
    }),
  );
