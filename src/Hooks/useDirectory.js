import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshDirectory } from '../Controller/DirectoryController.js';
import { selectDirectory } from '../Redux/selectors.js';
import { useRemote } from './useRemote.js';

// For managers and admins, as useRemote gives it: data is {today, settings, holidays, users, territories, products}.
// The last answer shows at once while a fresh one loads.
export function useDirectory() {
  const dispatch = useDispatch();
  const data = useSelector(selectDirectory) ?? undefined;
  const { error, loading, reload } = useRemote(
    useCallback(() => dispatch(refreshDirectory()), [dispatch]),
  );
  return {
    data,
    error: data ? null : error,
    loading: loading && !data,
    reload,
  };
}
