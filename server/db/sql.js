// Every statement is a sql`…` fragment. An interpolated fragment is spliced in; any other value is bound.
import times from 'lodash/times.js';
import pg from 'pg';
import { empty, join as joinSome, raw, Sql } from 'sql-template-tag';

export { empty, raw };

export function sql(strings, ...values) {
  // The driver would bind undefined as null, which hides a mistyped name.
  const missing = values.indexOf(undefined);
  if (missing >= 0)
    throw new TypeError(
      `An SQL value is undefined, after "${strings[missing].slice(-60)}"`,
    );
  return new Sql(strings, values);
}

export const identifier = name => raw(pg.escapeIdentifier(name));

// A constant written into the text, for the places where nothing can be bound.
export const literal = value => raw(pg.escapeLiteral(String(value)));

export const join = (parts, separator = ', ') =>
  parts.length ? joinSome(parts, separator) : empty;

// Skips falsy conditions, so that an optional filter is written `repId && sql`…``.
export function and(...conditions) {
  const given = conditions.filter(Boolean);
  return given.length ? sql`(${join(given, ') and (')})` : sql`true`;
}

// An optimisation fence: PostgreSQL plans this subquery on its own and does not merge it into the outer
// query. That fixes the join order, and computes each column once however often it is used.
export const fence = query => sql`(${query} offset 0)`;

// A query's rows as one JSON value, so that a single statement can load several lists.
export const jsonList = query =>
  sql`(select coalesce(json_agg(r), '[]') from (${query}) r)`;

// What to order names by: the same on every engine, and as a phone sorts them.
export const alphabetical = text => sql`sort_key(${text}) collate "C"`;

let preparedCount = 0;

// Turns a function that gives a fragment into a prepared statement, whose text is built once and parsed
// once by each connection. It is for hot paths whose best query plan does not depend on the values.
// `build` gets placeholders, so it can only interpolate its arguments.
export function prepared(build) {
  const name = `p${++preparedCount}`;
  const { text, values: others } = build(
    ...times(build.length, index => raw(`$${index + 1}`)),
  );
  if (others.length)
    throw new TypeError('A prepared statement can bind only its arguments');
  return (...values) => {
    const missing = values.indexOf(undefined);
    if (missing >= 0)
      throw new TypeError(
        `SQL value ${missing + 1} is undefined, in "${text.slice(0, 60)}"`,
      );
    return { name, text, values };
  };
}
