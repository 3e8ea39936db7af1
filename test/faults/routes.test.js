// Every route against every role. The table comes from the routes, so a new one is checked unasked.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { identifier, raw } from '../../server/db/sql.js';
import { loadRoutes } from '../../server/http/mount.js';
import { clientFor } from '../support/client.js';
import { requestsTo } from './support/requests.js';
import { startTeams } from './support/teams.js';

const { server, rep, manager, theirs, theirRows, theirTables, secretsIn } =
  await startTeams();
after(server.stop);
const routes = await loadRoutes();
const guarded = routes.filter(route => route.roles !== 'public');
const nameOf = route => `${route.method} ${route.url}`;

const idsOf = (table, matches = () => true) =>
  theirs[table].filter(matches).map(row => row.id);
const waiting = row => row.state === 'submitted';
const known = {
  ids: [
    ...new Set(
      [
        ...Object.keys(theirs).map(table => idsOf(table)[0]),
        ...['tour_plans', 'leaves', 'statements'].flatMap(table =>
          idsOf(table, waiting),
        ),
      ].filter(id => id?.length === 36),
    ),
  ],
  idsByField: {
    repId: idsOf('users', user => user.role === 'rep').slice(0, 1),
    teamId: idsOf('users', user => user.role === 'manager'),
    territoryId: idsOf('territories').slice(0, 1),
    areaId: idsOf('route_areas').slice(0, 1),
    outletId: [theirs.calls[0].outlet_id],
    doctorId: idsOf('outlets', outlet => outlet.type === 'doctor').slice(0, 1),
    productId: [theirs.targets[0].product_id],
  },
};

test('only sign-in is public, only reps sync, and under /admin managers have only reports and overviews', () => {
  for (const route of routes) {
    const { url, roles } = route;
    if (roles === 'public')
      assert.match(
        url,
        /^\/auth\/(login|code|refresh|logout|standing|unsent-work|setup)$/,
      );
    else if (url.startsWith('/sync/')) assert.deepEqual(roles, ['rep']);
    else if (/^\/(approvals|admin\/(reports|overview))/.test(url))
      assert.ok(!roles.includes('rep'), nameOf(route));
    else if (url.startsWith('/admin/'))
      assert.deepEqual(roles, ['admin'], nameOf(route));
  }
});

test('every route turns away strangers with 401, and other roles with 403', async () => {
  const callers = {
    guest: server.guest,
    madeUpToken: clientFor(server.url, { token: 'made-up' }),
    refreshToken: clientFor(server.url, {
      token: server.admin.session.refreshToken,
    }),
    rep,
    manager,
    admin: server.admin,
  };
  for (const route of guarded) {
    const path = route.url.replace(/:\w+/g, randomUUID());
    for (const [name, caller] of Object.entries(callers)) {
      if (route.roles.includes(name)) continue;
      const { status } = await caller.request(
        route.method,
        path,
        route.method === 'GET' ? undefined : {},
      );
      assert.equal(
        status,
        caller.user ? 403 : 401,
        `${nameOf(route)} as ${name}`,
      );
    }
  }
});

async function askEverything(matches) {
  const replies = [];
  for (const caller of [rep, manager]) {
    for (const route of guarded.filter(
      each => each.roles.includes(caller.user.role) && matches(each),
    )) {
      for (const request of requestsTo(route, known)) {
        const { status, body } = await caller.request(...request);
        const text = JSON.stringify(body, (key, value) =>
          ['cursor', 'serverTime', 'now'].includes(key) ? undefined : value,
        );
        replies.push({
          asked: `${caller.user.role} ${JSON.stringify(request)}`,
          status,
          text,
        });
      }
    }
  }
  return replies;
}

test('another team’s ids in any route show nothing of theirs and change nothing', async t => {
  const before = await theirRows();
  const replies = await askEverything(() => true);
  t.diagnostic(
    `${routes.length} routes, ${replies.length} requests with another team’s ids`,
  );
  for (const { asked, status, text } of replies) {
    assert.ok(status < 500 && status !== 401, `${asked} answered ${status}`);
    assert.deepEqual(
      secretsIn(text).filter(secret => !asked.includes(secret)),
      [],
      asked,
    );
  }
  assert.deepEqual(await theirRows(), before);

  const { rows } = await server.admin.get('/admin/reports/daily-activity');
  assert.ok(
    secretsIn(JSON.stringify(rows)).length,
    'The check cannot see a leak',
  );
});

test('a push of another team’s records, as they are stored, changes none of them', async () => {
  const owner = await server.signIn('rep3@example.com');
  const { changes } = await owner.pull();
  const before = await theirRows();
  for (const change of [{ notes: 'Taken' }, { deleted: true }]) {
    for (const [entity, rows] of Object.entries(changes)) {
      const records = rows
        .slice(0, 5)
        .map(row => ({ ...row, rev: 9, ...change }));
      const { status, body } = await rep.request('POST', '/sync/push', {
        [entity]: records,
      });
      assert.equal(status, 200, entity);
      assert.ok(
        body.results.every(({ record }) => record?.repId !== owner.id),
        entity,
      );
    }
  }
  assert.deepEqual(await theirRows(), before);
});

// A total can leak without naming anyone.
test('no answer moves when the other team’s figures do', async () => {
  const CHANGES = {
    users: `name = 'Changed'`,
    outlets: `name = 'Changed', retired = true`,
    calls: 'deleted = true',
    dcrs: 'km = 1, call_count = 0',
    expenses: 'amount = amount + 1',
    sales: 'qty = qty + 1, value = value + 1',
    targets: 'qty = qty + 1, value = value + 1',
    dispatches: 'qty = qty + 1',
    tour_plans: 'deleted = true',
    leaves: 'deleted = true',
  };
  const reads = route => route.method === 'GET';
  await rep.pull();
  const before = await askEverything(reads);
  for (const { name, condition } of theirTables.filter(
    table => CHANGES[table.name],
  ))
    await server.sql`update ${identifier(name)} set ${raw(CHANGES[name])} where ${raw(condition)}`;
  const later = await askEverything(reads);
  // The rep's own pulls move the time of their last sync.
  const timeless = reply => ({
    ...reply,
    text: reply.text.replace(/T\d\d:\d\d:[\d.]+Z/g, ''),
  });
  later.forEach((reply, index) =>
    assert.deepEqual(timeless(reply), timeless(before[index])),
  );
});
