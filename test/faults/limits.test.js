// Each limit against a server whose heap is capped, so that reading too much would end it.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { dateIn } from '../../domain/dates/dates.js';
import { parseToFirstFault } from '../../domain/values/fields.js';
import callKind from '../../domain/records/calls.js';
import { clientFor } from '../support/client.js';
import { callOn, outletIn, setUpCompany } from '../support/company.js';
import { ADMIN, TIME_ZONE } from '../support/server.js';
import { FIRST_ADMIN, scratchFolder, serve } from './support/command.js';

const MB = 1024 * 1024;
const server = await serve(
  {
    ...FIRST_ADMIN,
    DATA_DIR: scratchFolder(),
  },
  ['--max-old-space-size=200'],
);
after(server.stop);
server.admin = await server.signIn(ADMIN.email);
server.today = () => dateIn(Date.now(), TIME_ZONE);
const { admin, rep, products, today } = await setUpCompany(server);

const call = fields => callOn(rep, today, rep.outlets.doctor, fields);
const lines = (count, qty = 1) =>
  Array(count).fill({ productId: products[0].id, qty });
const faultsOf = async lists =>
  (await rep.push(lists)).map(result => result.message ?? null);
async function assertRefused(reply, status, message) {
  const { status: given, body } = await reply;
  assert.equal(given, status, body.message);
  assert.match(body.message, message);
}

// Sends `sent` bytes and never ends, so an answer can only be one that did not wait for the rest.
async function unfinished(client, path, headers, sent) {
  const request = http.request(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.session.token}`, ...headers },
  });
  request.write(Buffer.alloc(sent, ' '));
  const [response] = await once(request, 'response');
  const body = await json(response);
  request.on('error', () => {}).destroy();
  return { status: response.statusCode, body };
}

for (const [name, client, path, megabytes, type] of [
  ['a push', rep, '/sync/push', 5, 'application/json'],
  ['an upload', admin, '/admin/master/doctors/preview', 20, 'text/csv'],
  [
    'an asset',
    admin,
    `/admin/products/${products[0].id}/assets?name=a.pdf`,
    200,
    'application/pdf',
  ],
]) {
  test(`${name} over ${megabytes} MB is refused before it is read`, () =>
    assertRefused(
      unfinished(
        client,
        path,
        { 'content-type': type, 'content-length': megabytes * MB + 1 },
        1,
      ),
      413,
      new RegExp(`${megabytes} MB`),
    ));
}

test('a push of no stated length is cut off at the limit', () =>
  assertRefused(
    unfinished(
      rep,
      '/sync/push',
      { 'content-type': 'application/json' },
      5 * MB + 1,
    ),
    413,
    /5 MB/,
  ));

test('a client that sends all of an oversized push still gets the refusal', async () => {
  for (let round = 0; round < 5; round++) {
    const reply = await rep.request('POST', '/sync/push', {
      notes: 'n'.repeat(12 * MB),
    });
    await assertRefused(reply, 413, /5 MB/);
    assert.notEqual(reply.headers.get('connection'), 'close');
  }
});

test('checking a record stops at its first fault', () => {
  for (const fields of [
    { samples: Array(200).fill({}), orders: Array(200).fill({}) },
    { productsDetailed: Array(200).fill('') },
  ]) {
    const { error } = parseToFirstFault(callKind.schema, call(fields));
    assert.equal(error.issues.length, 1);
  }
});

test('a push holds 2,000 records and no more', async () => {
  const outlets = Array.from({ length: 2_001 }, () => outletIn(rep.areas.hq));
  await assertRefused(
    rep.request('POST', '/sync/push', { outlets }),
    413,
    /2,000 records/,
  );
  await rep.pushOk({ outlets: outlets.slice(1) });
});

test('lines, names, notes and quantities are taken at their limit and refused past it', async () => {
  const recordsAt = extra => ({
    outlets: [outletIn(rep.areas.hq, { name: 'n'.repeat(200 + extra) })],
    calls: [
      call({ samples: lines(100), orders: lines(100 + extra) }),
      call({ notes: 'n'.repeat(2_000 + extra) }),
      call({ orders: lines(1, 100_000 + extra) }),
    ],
  });
  await rep.pushOk(recordsAt(0));
  assert.deepEqual(await faultsOf(recordsAt(1)), [
    'Name is longer than 200 characters',
    'A call can have at most 200 lines',
    'Notes is longer than 2,000 characters',
    'Quantity must be between 1 and 100,000',
  ]);
});

test('a report covers 3 years and no more', async () => {
  const path = '/admin/reports/daily-activity?from=2024-01-01&to=';
  await admin.get(`${path}2026-12-31`);
  await assertRefused(
    admin.request('GET', `${path}2027-01-01`),
    400,
    /3 years/,
  );
  await assertRefused(
    admin.request('GET', `${path}2099-12-31`),
    400,
    /3 years/,
  );
});

test('an upload of too many rows or columns is refused', async () => {
  const preview = text =>
    admin.request(
      'POST',
      '/admin/master/doctors/preview',
      `name,area\n${text}`,
    );
  await assertRefused(preview('a,b\n'.repeat(100_001)), 413, /100,000 rows/);
  await assertRefused(preview('a,b\n'.repeat(5_000_000)), 413, /100,000 rows/);
  for (const filler of [',', '\n', '"'])
    assert.ok((await preview(filler.repeat(MB))).status < 500);
});

test('a small body that is all list, all faults or all nesting costs no more than its size', async () => {
  assert.match(
    (
      await faultsOf({ calls: [call({ samples: Array(1_500_000).fill({}) })] })
    )[0],
    /at most 200/,
  );
  const faulty = Array.from({ length: 2_000 }, () =>
    call({
      rcpa: Array(200).fill({}),
      orders: Array(200).fill({}),
      samples: Array(200).fill({}),
    }),
  );
  assert.ok((await faultsOf({ calls: faulty })).every(Boolean));
  const nested = `{"calls":${'['.repeat(MB)}${']'.repeat(MB)}}`;
  await rep.post('/sync/push', nested, { 'content-type': 'application/json' });
  const targets = await admin.request(
    'PUT',
    '/admin/targets',
    Array(1_000_000).fill({}),
  );
  assert.equal(targets.status, 400);
  assert.equal((await server.guest.get('/health')).status, 'ok');
});

test('many full pushes at once, from a stranger or a rep, are each answered', async () => {
  const empties = `[${Array(1_700_000).fill('{}')}]`;
  const withinCall = JSON.stringify({ calls: [call({ samples: 0 })] }).replace(
    '"samples":0',
    `"samples":${empties}`,
  );
  for (const [client, body, expected] of [
    [clientFor(server.url, { token: 'made-up' }), `{"calls":${empties}}`, 401],
    [rep, `{"calls":${empties}}`, 413],
    [rep, withinCall, 200],
  ]) {
    const replies = await Promise.all(
      Array.from({ length: 8 }, () =>
        client.request('POST', '/sync/push', body, {
          'content-type': 'application/json',
        }),
      ),
    );
    assert.deepEqual(
      replies.map(reply => reply.status),
      Array(8).fill(expected),
    );
  }
});
