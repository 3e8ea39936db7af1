import { useDirectory } from '../../Hooks/useDirectory.js';

export const useRepOptions = () =>
  (useDirectory().data?.users ?? [])
    .filter(user => user.role === 'rep')
    .map(({ id, name, email }) => ({ value: id, label: name, detail: email }));
