import assert from 'node:assert/strict';
import http from 'node:http';
import { after, test } from 'node:test';
import { clientFor } from '../support/client.js';
import { addRep } from '../support/company.js';
import { startServer } from '../support/server.js';
import { createAdmission } from '../../server/http/admission.js';
import { until } from '../support/until.js';

const MB = 1024 * 1024;
const JSON_TYPE = { 'content-type': 'application/json' };
const server = await startServer();
after(server.stop);
const rep = await addRep(server);

const push = (client, body) =>
  client.request('POST', '/sync/push', body, JSON_TYPE);

// Announces 5 MB and sends one byte. `status` is set if it is answered.
function stalledPush({ token }) {
  const request = http.request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      ...JSON_TYPE,
      'content-length': 5 * MB,
      authorization: `Bearer ${token}`,
    },
  });
  request.on('response', ({ statusCode }) => (request.status = statusCode));
  request.on('error', () => {}).write('{');
  return request;
}

test('a stranger’s body is not parsed, nor a large one awaited', async () => {
  const stranger = clientFor(server.url, { token: 'made-up' });
  assert.equal((await push(stranger, '{broken')).status, 401);
  const stalled = stalledPush(stranger.session);
  assert.equal(await until(() => stalled.status), 401);
  stalled.destroy();

  const { status, body } = await server.guest.request('POST', '/auth/login', {
    email: 'e'.repeat(20_000),
  });
  assert.deepEqual([status, /16 kB/.test(body.message)], [413, true]);
});

test('a user’s body that is not JSON is refused in words', async () => {
  const latin1 = Buffer.from('{"notes":"café"}', 'latin1');
  for (const body of ['{broken', '', '{"__proto__":{}}', latin1])
    assert.equal((await push(rep, body)).body.code, 'invalid', String(body));
});

test('one user’s stalled pushes take only their own room, and give it back', async () => {
  const large = { notes: 'n'.repeat(4.5 * MB) };
  const stalled = Array.from({ length: 13 }, () => stalledPush(rep.session));
  await until(() => stalled.some(request => request.status === 503));
  assert.equal((await push(rep, large)).body.code, 'busy');
  assert.equal((await push(rep, {})).status, 200);
  assert.equal((await push(await addRep(server), large)).status, 200);
  stalled.forEach(request => request.destroy());
  await until(async () => (await push(rep, large)).status === 200);
});

test('past 1,000 requests under way, the next is told to try again', async () => {
  const admission = createAdmission();
  let finish;
  const slow = new Promise(resolve => (finish = resolve));
  const underWay = Array.from({ length: 1_000 }, () =>
    admission.run(() => slow),
  );
  await assert.rejects(
    admission.run(() => {}),
    { status: 503 },
  );
  finish();
  await Promise.all(underWay);
  assert.equal(await admission.run(() => 'done'), 'done');
});
