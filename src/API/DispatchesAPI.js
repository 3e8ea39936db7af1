import { mutation, query } from './endpoints.js';

const URL = '/admin/dispatches';

export const listDispatches = query((api, params) => api.get(URL, params));

export const saveDispatch = mutation((api, id, dispatch) =>
  id ? api.patch(`${URL}/${id}`, dispatch) : api.post(URL, dispatch),
);

export const removeDispatch = mutation((api, id) => api.delete(`${URL}/${id}`));

export const fetchStock = query((api, repId, date) =>
  api.get('/admin/stock', { repId, date }),
);

export const moveStock = mutation((api, move) =>
  api.post('/admin/stock-moves', move),
);

export const undoStockMove = mutation((api, id) =>
  api.delete(`/admin/stock-moves/${id}`),
);
