// The fixture has pushed records of every kind, each with the digest that version 1 stored for it.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { Batch } from '../../server/sync/batch.js';
import { recordDigester } from '../../server/sync/digests.js';
import { RECORD_SCHEMAS } from '../../server/sync/push.js';

const STORED = JSON.parse(
  fs.readFileSync(new URL('fixtures/version1.digests.json', import.meta.url)),
);

function digestUnder(schema, entity, raw) {
  const device = { trustedTime: () => '2027-03-11T00:00:00.000Z' };
  const batch = new Batch({ device, body: { [entity]: [raw] } });
  const [{ record, result }] = batch.read(entity, schema);
  assert.equal(result.message, undefined);
  return recordDigester(schema, entity)(record);
}

const extended = (schema, shape) => z.object({ ...shape, ...schema.shape });
const ADDED = {
  channel: field.orElse(field.oneOf('Channel', ['visit', 'phone']), 'visit'),
  gifts: field.orElse(field.list('Gifts', field.id(), 10), []),
  place: field.optional(field.name('Place')).default(null),
  label: field.optional(field.name('Label')),
};

test('the digests that version 1 stored still match', () => {
  for (const { entity, record, digest } of STORED)
    assert.equal(
      digestUnder(RECORD_SCHEMAS[entity], entity, record),
      digest,
      `An old phone’s retry would be a conflict: ${JSON.stringify(record)}`,
    );
});

test('they match too when a schema gains fields, which count once they are used', () => {
  for (const { entity, record, digest } of STORED) {
    const schema = extended(RECORD_SCHEMAS[entity], ADDED);
    const digestWith = more =>
      digestUnder(schema, entity, { ...record, ...more });
    assert.equal(digestWith({}), digest);
    assert.equal(digestWith({ channel: 'visit', place: null }), digest);
    if (record.deleted) continue;
    assert.notEqual(digestWith({ channel: 'phone' }), digest);
    assert.notEqual(digestWith({ label: null }), digest);
  }
});

test('the same holds for a field added to a line', () => {
  const { record, digest } = STORED.find(each => each.record.samples);
  const line = z.object({ ...ADDED, qty: z.number(), productId: field.id() });
  const schema = z.object({
    ...RECORD_SCHEMAS.calls.shape,
    samples: field.orElse(field.list('Samples', line, 10), []),
  });
  const samples = [{ ...record.samples[0], channel: 'phone' }];
  assert.equal(digestUnder(schema, 'calls', record), digest);
  assert.notEqual(digestUnder(schema, 'calls', { ...record, samples }), digest);
});
