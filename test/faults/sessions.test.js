import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { clientFor } from '../support/client.js';
import { addRep, addUser, RATES } from '../support/company.js';
import { PASSWORD, startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, guest } = server;

const statusOf = async (client, path = '/sync/pull') =>
  (await client.request('GET', path)).status;
const tryPassword = (email, password, deviceId) =>
  guest.request('POST', '/auth/login', { email, password, deviceId });
const revokedReasonOf = async deviceKey =>
  (await guest.post('/auth/standing', { deviceKey })).revoked;
async function guess(times, email, deviceId) {
  for (let tries = 0; tries < times; tries++)
    assert.equal((await tryPassword(email, 'wrong', deviceId)).status, 401);
}
const change = (user, fields) => admin.patch(`/admin/users/${user.id}`, fields);

test('deactivation, a new password and a new role end every session at once', async () => {
  for (const fields of [
    { active: false },
    { password: 'a new password' },
    { role: 'manager' },
  ]) {
    const rep = await addUser(server);
    const second = await server.signIn(rep.user.email);
    await change(rep, fields);
    await change(rep, { active: true, role: 'rep' });
    assert.deepEqual([await statusOf(rep), await statusOf(second)], [401, 401]);
  }
});

test('a refresh or a sign-in that races the end of its session leaves no working token', async () => {
  const refresh = ({ session }) =>
    guest.request('POST', '/auth/refresh', session);
  const signIn = ({ user }) => tryPassword(user.email, PASSWORD);
  for (const [renew, end] of [
    [refresh, rep => change(rep, { password: 'a new password' })],
    [refresh, rep => change(rep, { role: 'manager' })],
    [refresh, rep => guest.post('/auth/logout', rep.session)],
    [signIn, rep => change(rep, { active: false })],
  ]) {
    for (let round = 0; round < 3; round++) {
      const rep = await addUser(server);
      const renewUntilRefused = async () => {
        while ((await renew(rep)).status === 200);
      };
      await Promise.all([
        ...Array.from({ length: 4 }, renewUntilRefused),
        renew(rep).then(() => end(rep)),
      ]);
      assert.deepEqual(
        await server.sql`select kind from tokens where user_id = ${rep.id}`,
        [],
      );
    }
  }
});

test('a device’s key tells why its session ended, and opens nothing', async () => {
  for (const [end, reason] of [
    [rep => change(rep, { active: false }), 'deactivated'],
    [rep => change(rep, { role: 'manager' }), 'roleChanged'],
    [rep => change(rep, { password: 'a new password' }), 'passwordChanged'],
    [rep => guest.post('/auth/logout', rep.session), null],
  ]) {
    const rep = await addUser(server);
    const { deviceKey, refreshToken } = rep.session;
    assert.equal(await revokedReasonOf(deviceKey), null);
    assert.equal(
      await statusOf(
        clientFor(server.url, { token: deviceKey, refreshToken: deviceKey }),
      ),
      401,
    );
    await end(rep);
    assert.equal(await revokedReasonOf(deviceKey), reason);
    assert.equal(await revokedReasonOf(refreshToken), reason);
  }
  assert.equal(await revokedReasonOf('made-up'), null);
});

test('only the right password on a device of their own tells a user that they are deactivated', async () => {
  const rep = await addUser(server);
  const { email } = rep.user;
  await server.signIn(email, { deviceId: 'phone' });
  await change(rep, { active: false });
  for (const attempt of [
    ['wrong', 'phone'],
    [PASSWORD, 'another phone'],
  ])
    assert.deepEqual((await tryPassword(email, ...attempt)).body, {
      code: 'wrongCredentials',
      message: 'Incorrect e-mail or password',
    });
  const { status, body } = await tryPassword(email, PASSWORD, 'phone');
  assert.deepEqual(
    [status, body.message, body.token, await revokedReasonOf(body.deviceKey)],
    [401, 'Your account has been deactivated', undefined, 'deactivated'],
  );
});

test('a deactivated user is told no more than a stranger', async () => {
  const rep = await addUser(server);
  await change(rep, { active: false });
  for (const email of [rep.user.email, 'nobody@example.com']) {
    const { status, body } = await tryPassword(email, PASSWORD);
    assert.deepEqual(
      [status, body.message],
      [401, 'Incorrect e-mail or password'],
    );
  }
});

test('changing one’s own password ends the other sessions, and signing out ends only one', async () => {
  const rep = await addUser(server);
  const [second, third] = [
    await server.signIn(rep.user.email),
    await server.signIn(rep.user.email),
  ];
  await guest.post('/auth/logout', {
    refreshToken: third.session.refreshToken,
  });
  assert.deepEqual([await statusOf(second), await statusOf(third)], [200, 401]);
  await rep.post('/auth/password', {
    currentPassword: PASSWORD,
    password: 'a new password',
  });
  assert.deepEqual([await statusOf(rep), await statusOf(second)], [200, 401]);
  assert.equal(await revokedReasonOf(rep.session.deviceKey), null);
  assert.equal(
    await revokedReasonOf(third.session.deviceKey),
    'passwordChanged',
  );
});

test('territories are read afresh on every request', async () => {
  const rep = await addRep(server);
  await change(rep, { territoryIds: [] });
  assert.equal((await rep.pull()).changes.outlets, undefined);
});

test('ten failures lock one account for a while, and nobody else at that address', async () => {
  const [rep, other] = [await addUser(server), await addUser(server)];
  await guess(10, rep.user.email.toUpperCase());
  assert.equal((await tryPassword(rep.user.email, PASSWORD)).status, 429);
  assert.equal(await statusOf(rep), 200);
  for (let tries = 0; tries < 12; tries++)
    await server.signIn(other.user.email);
  server.clock.advance({ minutes: 16 });
  await server.signIn(rep.user.email);
});

test('a known device’s failures are counted apart from strangers’', async () => {
  const { email } = (await addUser(server)).user;
  const statusFrom = async deviceId =>
    (await tryPassword(email, PASSWORD, deviceId)).status;
  const phone = await server.signIn(email, { deviceId: 'phone' });
  await server.signIn(email, { deviceId: 'tablet' });
  for (let tries = 0; tries < 10; tries++)
    await guess(1, email, `made-up ${tries}`);
  assert.equal(await statusFrom('phone'), 200);
  assert.equal(await statusFrom('a new phone'), 429);

  await guess(10, email, 'tablet');
  assert.equal(await statusFrom('tablet'), 429);
  await phone.post('/auth/password', {
    currentPassword: PASSWORD,
    password: PASSWORD,
  });
  assert.equal(await statusFrom('tablet'), 200);
});

test('many known devices give no more than fifty guesses', async () => {
  const { email } = (await addUser(server)).user;
  const deviceIds = ['a', 'b', 'c', 'd', 'e', 'f'];
  for (const deviceId of deviceIds) await server.signIn(email, { deviceId });
  await Promise.all(deviceIds.slice(1).map(id => guess(10, email, id)));
  assert.equal((await tryPassword(email, 'wrong', 'a')).status, 429);
});

test('guesses sent all at once get no more tries', async () => {
  for (let round = 0; round < 3; round++) {
    const { email } = (await addUser(server)).user;
    const replies = await Promise.all(
      Array.from({ length: 40 }, () => tryPassword(email, 'wrong')),
    );
    assert.equal(replies.filter(reply => reply.status === 401).length, 10);
  }
});

test('the database holds no password and no token', async () => {
  const { session } = await addUser(server);
  const stored = JSON.stringify(
    await server.sql`select t::text
      from tokens t union all select s::text
        from sign_ins s union all select c::text from credentials c union all select a::text from audit_log a`,
  );
  assert.match(stored, /\$argon2id\$/);
  for (const secret of [
    session.token,
    session.refreshToken,
    session.deviceKey,
    PASSWORD,
    'a new password',
  ])
    assert.ok(!stored.includes(secret));
});

test('admin actions are logged with who did them', async () => {
  const rep = await addRep(server);
  await admin.put('/admin/allowances', RATES);
  await admin.post('/admin/dcr-unlocks', {
    repId: rep.id,
    date: '2027-03-01',
    reason: 'Forgot',
  });
  const logged =
    await server.sql`select distinct action from audit_log where user_id = ${admin.id}`;
  for (const action of [
    'user.create',
    'user.change',
    'allowances.save',
    'day.unlock',
  ])
    assert.ok(
      logged.some(row => row.action === action),
      action,
    );
});

test('replies carry security headers, allow no other origin, and the API’s are never cached', async () => {
  for (const path of ['/health', '/app/', '/admin/users', '/no-such-route']) {
    const { headers } = await admin.request('GET', path, undefined, {
      origin: 'https://other.example',
    });
    assert.match(headers.get('content-security-policy'), /script-src 'self';/);
    assert.match(
      headers.get('content-security-policy'),
      /frame-ancestors 'self'/,
    );
    assert.match(headers.get('strict-transport-security'), /max-age/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('access-control-allow-origin'), null);
    if (path === '/admin/users')
      assert.equal(headers.get('cache-control'), 'no-store');
  }
});

test('a token lasts an hour, a lost refresh reply signs nobody out, and 90 idle days do', async () => {
  const rep = await addUser(server);
  const { token, refreshToken } = rep.session;
  server.clock.advance({ minutes: 61 });
  const stale = await guest.request('GET', '/sync/pull', undefined, {
    authorization: `Bearer ${token}`,
  });
  assert.equal(stale.status, 401);
  server.fail('/auth/refresh', 'lostReply');
  await assert.rejects(
    guest.post('/auth/refresh', { refreshToken }),
    /fetch failed/,
  );
  assert.equal(await statusOf(rep), 200);
  server.clock.advance({ days: 91 });
  assert.equal(await statusOf(rep), 401);
});
