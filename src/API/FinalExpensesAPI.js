import { mutation, query } from './endpoints.js';

const pathOf = (repId, month) => `/admin/final-expenses/${repId}/${month}`;

export const fetchAll = query(api => api.get('/admin/final-expenses'));
export const fetchMonth = query((api, repId, month, km) =>
  api.get(pathOf(repId, month), { km }),
);
export const submit = mutation((api, repId, month, changes) =>
  api.post(pathOf(repId, month), changes),
);
