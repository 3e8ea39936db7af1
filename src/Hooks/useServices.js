import { useDispatch } from 'react-redux';

// The session's `api` client, the `device` (newId, files), and a rep's `workspace`.
export const useServices = () =>
  useDispatch()((dispatch, getState, services) => services);
