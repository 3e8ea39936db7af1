// Every statement is a sql`…` fragment. An interpolated fragment is spliced in; any other value is bound.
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

const statementNames = new Map();

// A prepared statement, which each connection parses once and keeps. It is for hot paths whose text is
// the same at every call and whose best query plan does not depend on the values.
export function prepared({ text, values }) {
  if (!statementNames.has(text))
    statementNames.set(text, `p${statementNames.size + 1}`);
  return { name: statementNames.get(text), text, values };
}
