// What clients other than our own app send.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  callOn,
  closeOf,
  outletIn,
  planFor,
  setUpCompany,
} from '../support/company.js';
import { PASSWORD, startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { guest } = server;
const { rep, today } = await setUpCompany(server);

const call = fields => callOn(rep, today, rep.outlets.doctor, fields);
const nulls = names =>
  Object.fromEntries(names.split(' ').map(name => [name, null]));

test('a time may have its offset without a colon', async () => {
  const record = call({ time: `${today}T10:00:00.123456+0530` });
  await rep.pushOk({ calls: [record] });
  const { calls } = (await rep.pull()).changes;
  assert.equal(
    calls.find(({ id }) => id === record.id).time,
    `${today}T04:30:00.123Z`,
  );
});

test('null means the same as a field left out', async () => {
  await guest.signIn({
    email: rep.user.email,
    password: PASSWORD,
    deviceId: null,
  });
  const plain = call();
  const blanks = nulls(
    'rev recordedAt outcome reason productsDetailed jointWithManager notes nextObjective stockistId samples orders rcpa detailViews deleted',
  );
  await rep.pushOk({
    outlets: [
      outletIn(rep.areas.hq, nulls('rev speciality visitClass phone notes')),
    ],
    tourPlans: [
      planFor(rep, '2027-04', {
        '2027-04-01': { workType: 'meeting', routeAreaIds: null },
      }),
    ],
    dcrs: [
      closeOf(
        rep,
        today,
        nulls('km remarks closedAt unlockCount areaIds plannedOutletIds'),
      ),
    ],
    calls: [{ ...plain, ...blanks }],
  });
  await rep.pushOk({ calls: [plain] });
});

test('a record that would be passed over is refused', async () => {
  const { id } = rep.outlets.doctor;
  const [deletion, misspelt] = await rep.push({
    outlets: [{ id, rev: 2, deleted: true }],
    call: [call()],
  });
  assert.match(deletion.message, /cannot be deleted/);
  assert.deepEqual([misspelt.entity, misspelt.status], ['call', 'error']);
  assert.match(misspelt.message, /no such list.*calls/);
});

test('a request that cannot be read gets a refusal of the usual shape', async () => {
  for (const [message, ...request] of [
    [/application\/json/, 'POST', '/auth/login', 'email=a&password=b'],
    [
      /not valid JSON/,
      'POST',
      '/auth/login',
      '{',
      { 'content-type': 'application/json' },
    ],
    [/url/, 'GET', '/%zz'],
    [/length/, 'PATCH', `/admin/users/${'x'.repeat(300)}`, {}],
    [/could not be read/, 'GET', `/sync/pull?since=${'x'.repeat(132_000)}`],
  ]) {
    const { status, body } = await guest.request(...request);
    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body), ['code', 'message']);
    assert.match(body.message, message);
  }
});
