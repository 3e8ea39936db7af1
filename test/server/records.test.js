// The descriptions in domain/records/ against the real tables, and against older clients.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import camelCase from 'lodash/camelCase.js';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import omit from 'lodash/omit.js';
import snakeCase from 'lodash/snakeCase.js';
import * as z from 'zod';
import {
  column,
  describeRecord,
  innerRule,
  orNull,
} from '../../domain/records/describe.js';
import { firstFields } from '../../domain/records/firstFields.js';
import { ENTITIES, KINDS, RECORDS } from '../../domain/records/index.js';
import * as field from '../../domain/values/fields.js';
import { sql } from '../../server/db/sql.js';
import { columnsOf } from '../../server/db/tables.js';
import { keepNewerFields } from '../../server/sync/olderClients.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.stop);

// Columns that only triggers and the office's routes write.
const NOT_PUSHED = {
  all: ['tx', 'updatedAt'],
  outlets: [
    'listedTo',
    'earlierClass',
    'classFrom',
    'earlierVisitsPerMonth',
    'visitsFrom',
    'searchKey',
    'mergedInto',
    'mergedIds',
    'distinctFrom',
  ],
  dcrs: ['unlockedAt'],
  calls: ['monthStart'],
  leaves: ['approvedTo'],
  sales: ['replaced'],
  unlockRequests: ['requestedAt', 'decidedAt', 'decidedBy'],
};
const NOT_STORED = { statements: ['returned'] };

const FIELD_NAMES = { from_date: 'from', to_date: 'to' };
const TYPE_NAMES = { int4: 'int', bool: 'boolean' };
const typeName = type =>
  type.startsWith('_')
    ? `${typeName(type.slice(1))}[]`
    : (TYPE_NAMES[type] ?? type);

async function realColumns(entity) {
  const rows = await server.database.asOwner(tx =>
    tx.rows(
      sql`select column_name as name, udt_name as type from information_schema.columns
       where table_schema = 'public' and table_name = ${snakeCase(entity)}`,
    ),
  );
  return Object.fromEntries(
    rows.map(({ name, type }) => [
      FIELD_NAMES[name] ?? camelCase(name),
      typeName(type),
    ]),
  );
}

for (const kind of KINDS) {
  const { entity, fields } = kind;

  test(`${entity}: the schema, the described columns and the real ones agree`, async () => {
    const described = columnsOf(kind);
    assert.deepEqual(
      omit(await realColumns(entity), NOT_PUSHED.all, NOT_PUSHED[entity] ?? []),
      described,
    );
    const names = Object.keys(fields);
    assert.deepEqual(
      difference(names, Object.keys(described)),
      NOT_STORED[entity] ?? [],
    );
    assert.deepEqual(intersection(names, Object.keys(kind.serverColumns)), []);
  });

  test(`${entity}: an older phone can leave out every later field`, () => {
    const lines = Object.entries(fields).filter(
      ([, { type, rule }]) => type && innerRule(rule).shape,
    );
    for (const [path, shape] of [
      [entity, kind.form.shape],
      ...lines.map(([name, { rule }]) => [
        `${entity}.${name}`,
        innerRule(rule).shape,
      ]),
    ]) {
      const first = firstFields(path);
      for (const name of first.length
        ? difference(Object.keys(shape), first)
        : [])
        assert.ok(
          shape[name].safeParse(undefined).success,
          `${path}.${name} must be optional`,
        );
    }
    for (const name of kind.partialEdits ? Object.keys(fields) : [])
      assert.equal(
        fields[name].rule.safeParse(undefined).data,
        undefined,
        `A default for ${name} would overwrite it at every edit`,
      );
  });
}

test('every description is listed, and every file of rules has its kind’s name', async () => {
  for (const path of ['domain/records/', 'server/sync/records/']) {
    const folder = new URL(`../../${path}`, import.meta.url);
    for (const file of fs.readdirSync(folder)) {
      if ((await import(new URL(file, folder))).default)
        assert.ok(
          ENTITIES.includes(file.replace('.js', '')),
          `${path}${file} is of no kind in domain/records/index.js`,
        );
    }
  }
});

const orderLine = z.object({
  ...innerRule(RECORDS.calls.fields.orders.rule).shape,
  freeQty: field.orElse(field.whole('Free units', 0, 10), 0),
});
const laterCalls = describeRecord({
  entity: 'calls',
  fields: () => ({
    ...RECORDS.calls.fields,
    place: column('text', orNull(field.name('Place'))),
    orders: {
      ...RECORDS.calls.fields.orders,
      rule: field.orElse(field.list('The order', orderLine, 10), []),
    },
  }),
});

test('an edit keeps a later field that it leaves out, and clears one that it sends as null', () => {
  const [id, productId, otherId] = [randomUUID(), randomUUID(), randomUUID()];
  const stored = {
    place: 'Ward 4',
    notes: 'Busy',
    orders: [{ productId, qty: 5, freeQty: 2 }],
  };
  function edited(change) {
    const raw = {
      id,
      dcrId: id,
      outletId: id,
      time: '2027-03-10T05:00:00Z',
      ...change,
    };
    const record = laterCalls.schema.parse(raw);
    const { place, notes, orders } = keepNewerFields(
      laterCalls,
      { raw, record },
      stored,
    );
    return { place, notes, orders };
  }

  assert.deepEqual(
    edited({
      orders: [
        { productId: otherId, qty: 1 },
        { productId, qty: 6 },
      ],
    }),
    {
      place: 'Ward 4',
      notes: null,
      orders: [
        { productId: otherId, qty: 1, freeQty: 0 },
        { productId, qty: 6, freeQty: 2 },
      ],
    },
  );
  assert.deepEqual(
    edited({ place: null, orders: [{ productId, qty: 6, freeQty: null }] }),
    {
      place: null,
      notes: null,
      orders: [{ productId, qty: 6, freeQty: 0 }],
    },
  );
  assert.deepEqual(edited({}).orders, []);
});

test('a form starts blank, or with the record’s values, also for a later field', () => {
  const { outcome, reason, notes, orders, stockistId, place } =
    laterCalls.formValues();
  assert.deepEqual(
    [outcome, reason, notes, orders, stockistId, place],
    ['met', null, '', [], null, ''],
  );
  assert.equal(laterCalls.formValues({ place: 'Ward 4' }).place, 'Ward 4');
});
