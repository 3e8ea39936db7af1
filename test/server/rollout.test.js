// Users from a file, one-time codes and handovers.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import { addRep, addUser, planFor, setUpCompany } from '../support/company.js';
import { workDay } from '../support/pay.js';
import { ADMIN, PASSWORD, startServer } from '../support/server.js';
import { outcome, uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products } = await setUpCompany(server);
const upload = uploader(server);

const userNamed = async name =>
  (await admin.get('/admin/users')).find(user => user.name === name);
const statusOf = async (client, path, body) =>
  (await client.request('POST', path, body)).status;
const change = (user, fields) => admin.patch(`/admin/users/${user.id}`, fields);

test('a staff list loads in any order, and its export uploads unchanged', async () => {
  await upload.commit(
    'territories',
    'Territory,Headquarters',
    'Wai,Satara',
    '"Goa, North",Panaji',
    'Goa South,Panaji',
  );
  const file = [
    'Emp No,First Name,Surname,Email ID,Mobile No,Designation,Reporting To,HQ,Territory,DOJ',
    '007,Asha,Kale,Asha@Example.com,+91 98000 00001,MR,M1,Satara,,15-Jun-2026',
    'R2,Bala,Nair,bala@example.com,,Field Officer,Chitra Rao,,"Goa, North, Goa South",25/06/2026',
    'R3,Esha,Paul,esha@example.com,,MR,m1,Panaji,,',
    'M1,Chitra,Rao,chitra@example.com,,Area Manager,dev@example.com,Mumbai,,',
    'M2,Dev,Shah,dev@example.com,,RSM,-,,,',
  ];
  const asked = await upload.preview('users', ...file);
  assert.deepEqual(outcome(asked), [3, 0, 0, [3, 4]]);
  const { options } = asked.questions[1].items[0];
  const south = options.find(one => one.label === 'Goa South').value;
  const answers = {
    role: { 'Field Officer': 'rep' },
    territoryOfRep: { 'esha@example.com': south },
  };
  assert.deepEqual(
    outcome(
      await upload.with({ mapping: { answers } }).commit('users', ...file),
    ),
    [5, 0, 0, []],
  );
  assert.deepEqual(outcome(await upload.commit('users', ...file)), [
    0,
    0,
    5,
    [],
  ]);

  const lines = (await admin.get('/admin/users/export')).split('\r\n');
  for (const line of [
    "Asha Kale,asha@example.com,Rep,chitra@example.com,Wai,007,'+91 98000 00001,2026-06-15,Active",
    'Bala Nair,bala@example.com,Rep,chitra@example.com,"Goa, North; Goa South",R2,,2026-06-25,Active',
    'Esha Paul,esha@example.com,Rep,chitra@example.com,Goa South,R3,,2027-03-10,Active',
    'Chitra Rao,chitra@example.com,Manager,dev@example.com,,M1,,2027-03-10,Active',
  ])
    assert.ok(lines.includes(line), line);

  const { hiredOn, joinedOn } = await userNamed('Asha Kale');
  assert.deepEqual(
    [hiredOn, joinedOn],
    ['2026-06-15', '2027-03-10'],
    'No report is due for the days before the upload',
  );

  await change(rep, { employeeCode: '1E+5' });
  await change(await userNamed('Esha Paul'), { active: false });
  for (const format of ['csv', 'xlsx']) {
    const response = await fetch(
      `${server.url}/admin/users/export?format=${format}`,
      {
        headers: { authorization: `Bearer ${admin.session.token}` },
      },
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    assert.deepEqual(outcome(await upload.commit('users', bytes)), [
      0,
      0,
      8,
      [],
    ]);
  }
});

test('rows that would break the hierarchy or take an account are left out', async () => {
  const rows = {
    'Loop A,a@example.com,Manager,b@example.com,,': /under them/,
    'Loop B,b@example.com,Manager,a@example.com,,': /under them/,
    'Lost,lost@example.com,Manager,nobody,,': /Unknown manager/,
    'Under Lost,under@example.com,Rep,lost@example.com,,': /Unknown manager/,
    'Under Rep,c@example.com,Rep,007,,': /is a rep/,
    'Newcomer,new@example.com,Rep,,R2,': /Bala Nair already has/,
    'Dev Shah,dev@example.com,Rep,,,': /Chitra Rao reports to/,
    'Gone,gone@example.com,Rep,,,Resigned': /has left/,
    'Asha Kale,asha@example.com,Rep,,,Left': /deactivates nobody/,
    [`Boss,${ADMIN.email},Manager,,,`]: /is an admin/,
  };
  const header = 'Name,Email,Role,Reports to,Code,Status';
  const report = await upload.commit('users', header, ...Object.keys(rows));
  assert.equal(report.created + report.updated, 0);
  Object.values(rows).forEach((words, at) =>
    assert.match(report.errors[at].message, words),
  );

  const swap = [
    header,
    'Dev Shah,dev@example.com,Rep,M1,,',
    `Chitra Rao,c.rao@example.com,Manager,${manager.user.email},M1,`,
  ];
  const { changes } = await upload.preview('users', ...swap);
  assert.deepEqual(changes[0].differences, [
    { key: 'role', before: 'Manager', after: 'Rep' },
    { key: 'reportsTo', before: null, after: 'c.rao@example.com' },
  ]);
  assert.deepEqual(outcome(await upload.commit('users', ...swap)), [
    0,
    2,
    0,
    [],
  ]);
});

test('a handover moves everything, or nothing', async () => {
  const joinedOn = '2027-01-01';
  const leaver = await addRep(server, { name: 'Leaver', joinedOn });
  const successor = await addRep(server, { name: 'Successor', joinedOn });
  await upload.commit(
    'dispatches',
    'Rep,Product,Date,Qty',
    `${leaver.user.email},P1,2027-03-01,40`,
  );
  await leaver.pushOk({
    tourPlans: ['2027-03', '2027-04'].map(month => planFor(leaver, month)),
    leaves: [
      {
        id: randomUUID(),
        from: '2027-03-22',
        to: '2027-03-23',
        reason: 'Family',
      },
    ],
  });
  await workDay(server, leaver, '2027-03-05', 40);
  const path = `/admin/users/${leaver.id}/handover`;
  const given = {
    reason: 'leaves',
    date: '2027-03-05',
    successorId: successor.id,
    stockTo: 'successor',
    rejectLater: true,
  };
  for (const [wrong, status] of [
    [{ date: '2027-03-11' }, 400],
    [{ date: '2027-03-04' }, 400],
    [{ successorId: leaver.id }, 400],
    [{ successorId: null }, 400],
    [{ successorId: manager.id }, 400],
  ])
    assert.equal(await statusOf(admin, path, { ...given, ...wrong }), status);
  assert.equal((await userNamed('Leaver')).active, true);

  const stock = [{ productId: products[0].id, qty: 40 }];
  const territoryIds = [leaver.territory.id];
  assert.deepEqual(await admin.post(path, given), {
    territoryIds,
    stock,
    rejected: 2,
  });
  assert.equal(await statusOf(admin, path, given), 409);
  const left = await admin.get(`${path}?date=2027-03-10`);
  assert.deepEqual(
    [left.stock, left.requests.map(one => one.month)],
    [[], ['2027-03']],
  );

  const move = {
    reason: 'moves',
    date: '2027-03-09',
    territoryIds: [successor.territory.id],
    stockTo: 'office',
  };
  assert.deepEqual(
    await admin.post(`/admin/users/${successor.id}/handover`, move),
    { territoryIds, stock, rejected: 0 },
  );
  assert.deepEqual(
    await server.sql`select rep_id, from_date::text as since, to_date::text as until from holdings
      where territory_id = ${leaver.territory.id} order by from_date`,
    [
      { repId: leaver.id, since: '-infinity', until: '2027-03-06' },
      { repId: successor.id, since: '2027-03-06', until: '2027-03-09' },
    ],
  );
});

test('a leaver of last month loses this month’s plan, and no staff list gives their territory back', async () => {
  const joinedOn = '2027-01-01';
  const leaver = await addRep(server, { name: 'Left Early', joinedOn });
  const successor = await addUser(server, { joinedOn });
  await leaver.pushOk({ tourPlans: [planFor(leaver, '2027-03')] });
  const { rejected } = await admin.post(`/admin/users/${leaver.id}/handover`, {
    reason: 'leaves',
    date: '2027-02-28',
    successorId: successor.id,
    stockTo: 'office',
    rejectLater: true,
  });
  assert.equal(rejected, 1);
  const report = await upload.commit(
    'users',
    'Name,Email,Role,Territory',
    `Left Early,${leaver.user.email},Rep,${leaver.territory.name}`,
  );
  assert.deepEqual(outcome(report), [0, 0, 1, []]);
});

test('a joining date still to come can be brought forward', async () => {
  for (const [date, stored] of [
    ['2027-04-01', [null, '2027-04-01']],
    ['2027-03-15', [null, '2027-03-15']],
    ['2027-03-08', ['2027-03-08', '2027-03-10']],
  ]) {
    await upload.commit(
      'users',
      'Name,Email,Role,DOJ',
      `Soon,soon@example.com,Rep,${date}`,
    );
    const { hiredOn, joinedOn } = await userNamed('Soon');
    assert.deepEqual([hiredOn, joinedOn], stored);
  }
});

const CHOSEN = 'my own password';
const codeFor = async (user, issuer = admin) =>
  (await issuer.post('/one-time-codes', { userIds: [user.id] })).codes[0];
const redeem = ({ email, code }) =>
  statusOf(server.guest, '/auth/code', { email, code, password: CHOSEN });
const signIn = ({ email }, password) =>
  statusOf(server.guest, '/auth/login', { email, password });

test('a code sets a password once, and is stored only as a hash', async () => {
  const user = await admin.post('/admin/users', {
    name: 'Fresh',
    email: 'fresh@example.com',
    role: 'rep',
  });
  const [replaced, issued] = [await codeFor(user), await codeFor(user)];
  const { hasPassword, hasCode } = await userNamed('Fresh');
  assert.deepEqual([hasPassword, hasCode], [false, true]);
  const stored = [
    await server.sql`select * from one_time_codes`,
    await server.sql`select details from audit_log`,
  ];
  assert.doesNotMatch(
    JSON.stringify(stored),
    new RegExp(issued.code.replaceAll('-', '-?')),
  );
  assert.equal(await signIn(user, issued.code), 401);
  assert.equal(await redeem(replaced), 401);
  assert.equal(await redeem({ ...issued, email: rep.user.email }), 401);
  const typed = {
    ...issued,
    code: issued.code.toLowerCase().replaceAll('-', ' '),
  };
  assert.deepEqual(
    (await Promise.all([typed, typed].map(redeem))).sort(),
    [200, 401],
  );
  assert.equal(await signIn(user, CHOSEN), 200);
});

test('a manager issues codes only for their own reps', async () => {
  const below = await addUser(server, {
    role: 'manager',
    managerId: manager.id,
  });
  for (const other of [admin, manager, below, await addUser(server)])
    assert.equal(
      await statusOf(manager, '/one-time-codes', {
        userIds: [rep.id, other.id],
      }),
      404,
    );
  const issued = await codeFor(rep, manager);
  assert.equal(await signIn(issued, PASSWORD), 200);
  assert.equal(await redeem(issued), 200);
  assert.equal(await signIn(issued, PASSWORD), 401);
  assert.equal((await rep.request('GET', '/sync/pull')).status, 401);
});

test('a manager who leaves can use no code of their reps', async () => {
  const leaving = await addUser(server, { role: 'manager' });
  const own = await codeFor(
    await addUser(server, { managerId: leaving.id }),
    leaving,
  );
  const other = await codeFor(await addUser(server));
  await change(leaving, { active: false });
  assert.deepEqual([await redeem(own), await redeem(other)], [401, 200]);
});

test('guesses at a code count as failed sign-ins', async () => {
  const issued = await codeFor(await addUser(server));
  for (let guess = 0; guess < 10; guess++)
    assert.equal(await redeem({ ...issued, code: 'A'.repeat(16) }), 401);
  assert.equal(await redeem(issued), 429);
  server.clock.advance({ days: 1 });
  assert.equal(await redeem(issued), 200);
});

test('a code ends with time, a change of access or a restore', async () => {
  const endings = [
    () => server.clock.advance({ days: 8 }),
    user =>
      change(user, { active: false }).then(() =>
        change(user, { active: true }),
      ),
    user => change(user, { role: 'admin' }),
    user => change(user, { managerId: manager.id }),
    user => change(user, { password: PASSWORD }),
    async () => restoreTo(server, await backupOf(server)),
  ];
  for (const end of endings) {
    const user = await addUser(server);
    const issued = await codeFor(user);
    await end(user);
    assert.equal(await redeem(issued), 401, String(end));
  }
});
