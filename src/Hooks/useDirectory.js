import { useSelector } from 'react-redux';
import { DIRECTORY, thunkQuery } from '../API/endpoints.js';
import { refreshDirectory } from '../Controller/DirectoryController.js';
import { selectDirectory } from '../Redux/selectors.js';
import { useQuery } from './useServer.js';

const directoryQuery = thunkQuery(refreshDirectory, DIRECTORY);

// For managers and admins, as useQuery gives it: data is {today, settings, holidays, users, territories, products}.
// The session keeps the last response, since selectors need its settings. That shows while a fresh one loads.
export function useDirectory() {
  const data = useSelector(selectDirectory) ?? undefined;
  const { error, loading, reload } = useQuery(directoryQuery);
  return {
    data,
    error: data ? null : error,
    loading: loading && !data,
    reload,
  };
}
