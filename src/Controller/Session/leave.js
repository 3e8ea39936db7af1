import { createClient } from '../../API/client.js';
import { signedOut } from '../../Redux/sessionSlice.js';

export async function closeWorkspace(services) {
  const { workspace } = services;
  clearTimeout(services.syncTimer);
  services.workspace = null;
  await workspace?.close();
}

// What the sign-in screen says of the last user.
export function lastUserOf({ server, user, revoked, formerReps }) {
  const { unsent } =
    formerReps.find(rep => rep.server === server && rep.id === user.id) ?? {};
  return { revoked: revoked ?? null, unsent: unsent ?? null };
}

export const showSignIn = () => (dispatch, getState, services) => {
  const { device, vault } = services;
  const { server, user } = vault.read();
  services.api = createClient({ server: device.defaultServer, device });
  dispatch(
    signedOut({
      server: device.defaultServer ?? server ?? '',
      lastEmail: user?.email ?? '',
      ...lastUserOf(vault.read()),
    }),
  );
};
