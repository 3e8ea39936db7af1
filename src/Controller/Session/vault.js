// What the device remembers across users: its own id, and the last user's session.
//   {format, deviceId, server, user, refreshToken, verifier, signedIn}
const FORMAT = 1;
const KEY = 'session';

export async function openVault(device) {
  const storage = device.openStorage('session');
  const { [KEY]: text } = await storage.getMany([KEY]);
  let contents = text
    ? JSON.parse(text)
    : { format: FORMAT, deviceId: device.newId() };
  if (contents.format > FORMAT)
    throw new Error(
      'It was saved by a newer version of the app. Update the app to open it',
    );
  let queue = Promise.resolve();

  return {
    read: () => contents,
    update(change) {
      const done = queue.then(async () => {
        const next = { ...contents, ...change };
        await storage.setMany({ [KEY]: JSON.stringify(next) });
        contents = next;
      });
      queue = done.catch(() => {});
      return done;
    },
  };
}
