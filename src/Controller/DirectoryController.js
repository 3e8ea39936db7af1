import { fetchDirectory } from '../API/DirectoryAPI.js';
import { sessionChanged } from '../Redux/sessionSlice.js';
import { followDate } from './ClockController.js';

// Managers and admins. Call it again after changing users, territories, products, holidays or settings.
export const refreshDirectory = () => async (dispatch, getState, services) => {
  const { api } = services;
  const directory = await fetchDirectory(api);
  if (services.api === api) {
    dispatch(sessionChanged({ directory }));
    dispatch(followDate());
  }
  return directory;
};
