import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import { fetchDirectory } from '../API/DirectoryAPI.js';
import { selectUser } from '../Redux/selectors.js';
import { sessionChanged } from '../Redux/sessionSlice.js';
import { followDate } from './ClockController.js';

// An admin may have changed the name or e-mail that the user signed in with.
const followUser =
  users =>
  async (dispatch, getState, { vault }) => {
    const before = selectUser(getState());
    const listed = pick(
      users.find(({ id }) => id === before.id),
      ['name', 'email'],
    );
    if (isMatch(before, listed)) return;
    const user = { ...before, ...listed };
    dispatch(sessionChanged({ user }));
    await vault.update({ user });
  };

// For managers and admins.
export const refreshDirectory = () => async (dispatch, getState, services) => {
  const { api } = services;
  const directory = await fetchDirectory(api);
  if (services.api === api) {
    dispatch(sessionChanged({ directory }));
    dispatch(followDate());
    await dispatch(followUser(directory.users));
  }
  return directory;
};
