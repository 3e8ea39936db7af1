const URL = '/admin/dispatches';

export const listDispatches = (api, query) => api.get(URL, query);

export const saveDispatch = (api, id, dispatch) =>
  id ? api.patch(`${URL}/${id}`, dispatch) : api.post(URL, dispatch);

export const removeDispatch = (api, id) => api.delete(`${URL}/${id}`);
