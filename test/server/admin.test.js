import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addUser, setUpCompany } from '../support/company.js';
import { PASSWORD, startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products } = await setUpCompany(server);

async function refusalOf(...request) {
  const { status, body } = await admin.request(...request);
  return `${status} ${body.message}`;
}

test('a faulty user is refused in words', async () => {
  const user = {
    email: 'new@example.com',
    name: 'New',
    role: 'rep',
    password: PASSWORD,
  };
  const refusal = change =>
    refusalOf('POST', '/admin/users', { ...user, ...change });
  assert.equal(
    await refusal({ email: rep.user.email.toUpperCase() }),
    '409 Another user already has this e-mail',
  );
  assert.equal(
    await refusal({ email: 'new' }),
    '400 E-mail must look like name@example.com',
  );
  assert.equal(
    await refusal({ password: 'short' }),
    '400 Password must have at least 8 characters',
  );
  assert.equal(
    await refusal({ role: 'boss' }),
    '400 Role must be one of rep, manager, admin',
  );
  assert.match(
    await refusal({ managerId: rep.id }),
    /^400 The manager must be/,
  );
  assert.equal(
    await refusal({ territoryIds: [randomUUID()] }),
    '400 One of the territories does not exist',
  );
});

test('a change to a user leaves the other fields alone', async () => {
  const changed = await admin.patch(`/admin/users/${rep.id}`, {
    name: 'Ravi Renamed',
  });
  assert.deepEqual(changed, { ...rep.user, name: 'Ravi Renamed' });
});

test('the last admin stays, and reporting lines form no loop', async () => {
  assert.match(
    await refusalOf('PATCH', `/admin/users/${admin.id}`, { active: false }),
    /^409 The last admin/,
  );
  assert.match(
    await refusalOf('PATCH', `/admin/users/${admin.id}`, { role: 'manager' }),
    /^409 The last admin/,
  );
  const under = await addUser(server, {
    role: 'manager',
    managerId: manager.id,
  });
  assert.match(
    await refusalOf('PATCH', `/admin/users/${manager.id}`, {
      managerId: under.id,
    }),
    /^400 A user cannot report/,
  );
  assert.match(
    await refusalOf('PATCH', `/admin/users/${manager.id}`, { role: 'rep' }),
    /^409 Move the people/,
  );
});

test('a manager’s directory holds the teams under them and no other', async () => {
  const head = await addUser(server, { role: 'manager' });
  const lead = await addUser(server, { role: 'manager', managerId: head.id });
  const member = await addUser(server, { managerId: lead.id });
  const { users, territories } = await head.get('/directory');
  assert.deepEqual(
    users.map(user => user.id).sort(),
    [head.id, lead.id, member.id].sort(),
  );
  assert.deepEqual(territories, []);
});

test('a territory without areas gets one HQ area named after its headquarters', async () => {
  const { routeAreas } = await admin.post('/admin/territories', {
    name: 'North',
    headquarters: 'Delhi',
  });
  assert.deepEqual(
    routeAreas.map(({ name, category }) => [name, category]),
    [['Delhi', 'HQ']],
  );
});

test('a product keeps its earlier prices', async () => {
  const [product] = products;
  await admin.put(`/admin/products/${product.id}`, {
    ...product,
    name: 'Cardiol Ten',
  });
  const { prices } = await admin.put(`/admin/products/${product.id}`, {
    ...product,
    price: 6.25,
  });
  assert.deepEqual(
    prices.map(entry => entry.price),
    [5, 6.25],
  );
  assert.equal(
    await refusalOf('POST', '/admin/products', { name: 'X', price: 1.005 }),
    '400 Price can have at most 2 decimals',
  );
});

test('settings and holidays reach a rep’s next pull, and the audit log', async () => {
  const { cursor } = await rep.pull();
  await admin.patch('/admin/settings', { weeklyOff: [5] });
  await admin.put('/admin/holidays/2027-03-22', { name: 'Holi' });
  const { changes } = await rep.pull({ since: cursor });
  assert.deepEqual(
    [changes.settings[0].weeklyOff, changes.holidays[0].name],
    [[5], 'Holi'],
  );

  assert.match(
    await refusalOf('PATCH', '/admin/settings', { timeZone: 'Mars/Olympus' }),
    /^400 Time zone must be/,
  );
  const { rows } = await admin.get('/admin/audit-log');
  assert.deepEqual(
    rows.slice(0, 2).map(row => row.action),
    ['holiday.save', 'settings.change'],
  );
});

test('the OpenAPI description has the routes with their bodies', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  const { schema } =
    paths['/admin/users'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['name', 'email', 'role']);
  assert.ok(schema.properties.password);
  assert.ok(
    paths['/sync/push'].post.requestBody.content['application/json'].schema
      .properties.calls,
  );
});
