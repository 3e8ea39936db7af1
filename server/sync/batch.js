// One push: reads its records, keeps a result for each, and checks revisions in the same way for every kind.
import memoize from 'lodash/memoize.js';
import * as z from 'zod';
import { dateIn } from '../../domain/dates/dates.js';
import {
  describeFault,
  parseToFirstFault,
} from '../../domain/values/fields.js';
import { revisionFields } from '../../domain/records/describe.js';
import { RECORDS } from '../../domain/records/index.js';
import { sql } from '../db/sql.js';
import { conflict, invalid, Refusal } from '../errors.js';
import { recordDigester, withDigest } from './digests.js';
import { keepNewerFields } from './olderClients.js';
import { revisionRules } from './revisions.js';

export function forPhone(row) {
  const record = { ...row };
  delete record.digests;
  delete record.editKey;
  return record;
}

// The server's copy wins, and goes back with the refusal.
export const outdated = (row, message = 'This was changed on another device') =>
  conflict(message, { record: forPhone(row) });

// Deleting needs no more than this, so a faulty record can always be withdrawn.
const deletion = z.object({ ...revisionFields(), deleted: z.literal(true) });

const compiled = memoize(schema => z.compile(schema));

// `whole` is the record with all its fields, which a deletion need not have.
function parseRecord(schema, raw) {
  const parsed = parseToFirstFault(compiled(schema), raw);
  const isDeletion = raw?.deleted === true;
  if (isDeletion && !('deleted' in schema.shape))
    return { fault: 'This kind of record cannot be deleted' };
  const { data, error } = isDeletion ? deletion.safeParse(raw) : parsed;
  return {
    record: data,
    whole: parsed.data,
    fault: error && describeFault(error),
  };
}

export class Batch {
  results = [];
  // The entries of all well-formed records read so far.
  entries = [];
  // The months in which a day, a call or an expense was refused; their statements wait.
  faultyMonths = new Set();

  constructor({ tx, user, body, device, redirect, checkOwners }) {
    Object.assign(this, { tx, user, body, device, redirect, checkOwners });
  }

  dateOf = instant => dateIn(instant, this.user.timeZone);

  addResult(entity, raw, fault) {
    const id = typeof raw?.id === 'string' ? raw.id : null;
    const result = fault
      ? { entity, id, status: 'error', message: fault }
      : { entity, id, status: 'ok' };
    this.results.push(result);
    return result;
  }

  // An entry per record of a list. Those that are malformed have no `record` and are already refused.
  // The others' `recordedAt` is replaced by the trusted time (see devices.js), which the rules use.
  read(entity, schema) {
    return (this.body[entity] ?? []).map(raw => {
      const { record, whole, fault } = parseRecord(schema, raw);
      const result = this.addResult(entity, raw, fault);
      const entry = { raw, result, record, whole, schema };
      if (!record) return entry;
      record.recordedAt = this.device.trustedTime(whole ?? record);
      if (whole) whole.recordedAt = record.recordedAt;
      this.entries.push(entry);
      return entry;
    });
  }

  // Runs a rule on each well-formed record. A refusal turns down that record alone.
  each(entries, rule) {
    for (const entry of entries.filter(({ record }) => record)) {
      try {
        rule(entry);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const status = error.details?.record ? 'conflict' : 'error';
        Object.assign(
          entry.result,
          { status, message: error.message },
          error.details,
        );
      }
    }
  }

  // Ids that another rep's rows have. Looked for only after a first attempt ran into one.
  async #takenIds(table, entries, stored) {
    if (!this.checkOwners) return new Set();
    const ids = idsOf(entries).filter(id => !stored.has(id));
    const rows = await this.tx.asSystem(() =>
      this.tx.rows(
        sql`select id from ${table.identifier} where id = any (${ids})`,
      ),
    );
    return new Set(rows.map(row => row.id));
  }

  // Applies records that carry a revision, updates `stored`, and returns the rows to write.
  // `build(record, before)` gives the new row, and `remove(before, record)` may refuse a deletion.
  async revise(entries, { table, stored, build, remove }) {
    const taken = await this.#takenIds(table, entries, stored);
    const changed = new Map();
    const revisions = revisionRules(this.user);

    // A deletion that arrives before its record is stored as a tombstone, so that the record cannot appear later.
    const tombstone = ({ whole }) => {
      try {
        return whole && build(whole);
      } catch (error) {
        if (error instanceof Refusal) return null;
        throw error;
      }
    };

    this.each(entries, entry => {
      const { record, result, schema } = entry;
      const { id, rev } = record;
      const before = stored.get(id);
      const digest = recordDigester(schema, result.entity)(record);
      if (taken.has(id)) throw invalid('Another record already has this id');
      const overtaken = before && revisions.isOvertaken(record, before);
      if (
        before?.digests.includes(digest) ||
        (overtaken && revisions.isAncestor(record, before)) ||
        (overtaken && record.deleted && before.deleted)
      ) {
        result.record = forPhone(before);
        return;
      }
      if (overtaken) throw outdated(before);

      if (record.deleted && before) remove(before, record);
      const content = record.deleted
        ? (before ?? tombstone(entry))
        : build(keepNewerFields(RECORDS[result.entity], entry, before), before);
      if (!content) {
        result.record = { id, deleted: true };
        return;
      }
      const digests = withDigest(before?.digests ?? [], digest);
      const row = Object.assign(content, {
        id,
        repId: this.user.id,
        rev,
        digests,
        editKey: revisions.keyOf(record, before),
        deleted: record.deleted,
      });
      stored.set(id, row);
      changed.set(id, row);
    });
    return [...changed.values()];
  }
}

export const idsOf = entries =>
  entries.filter(({ record }) => record).map(({ record }) => record.id);
export const wholeRecords = entries =>
  entries.map(({ whole }) => whole).filter(Boolean);
export const byId = rows => new Map(rows.map(row => [row.id, row]));
