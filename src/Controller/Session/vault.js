// What the device remembers across users: its own id, the last user's session, and earlier reps.
//   {format, deviceId, server, user, signInId, refreshToken, deviceKey, verifier, signedIn, revoked, formerReps}
// `signInId` is new with each session, so that a late reply about an earlier session is ignored.
const FORMAT = 1;
const KEY = 'session';

// A session from before device keys uses its refresh token as its key.
export const keyOf = ({ deviceKey, refreshToken }) => deviceKey ?? refreshToken;

export async function openVault(device) {
  const storage = device.openStorage('session');
  const load = async () => (await storage.getMany([KEY]))[KEY];
  let text = await load();
  let contents = {
    formerReps: [],
    ...(text ? JSON.parse(text) : { format: FORMAT, deviceId: device.newId() }),
  };
  if (contents.format > FORMAT)
    throw new Error(
      'It was saved by a newer version of the app. Update the app to open it',
    );
  let queue = Promise.resolve();

  async function write(change, { background }) {
    const fields = await (typeof change === 'function'
      ? change(contents)
      : change);
    if (!fields) return;
    const next = { ...contents, ...fields };
    if (background) contents = next;
    if (background && (await load()) !== text) return;
    const written = JSON.stringify(next);
    await storage.setMany({ [KEY]: written });
    [contents, text] = [next, written];
  }

  return {
    read: () => contents,
    // `change` is the new fields, or a function that resolves to them, or to nothing, while other changes wait.
    // One made in the `background` holds even if it cannot be stored, and never overwrites another tab's sign-in.
    update(change, options = {}) {
      const done = queue.then(() => write(change, options));
      queue = done.catch(() => {});
      return done;
    },
  };
}
