// A row for each rep, day and kind of exception.
import { EXCEPTION_KINDS } from '../../../../domain/company/exceptions.js';
import { fence, join, sql } from '../../../db/sql.js';
import { isChecked, limitOf, withLimits } from '../../../exceptions/limits.js';
import * as ofCalls from './calls.js';
import * as ofLists from './lists.js';

// A day with a pay category is paid for its kilometres, even while it is unlocked.
const excessKm = scope => sql`
  select rep_id, date, km - suggested_km as extra_km,
    format('%s km claimed, against %s suggested', trim_scale(km), trim_scale(suggested_km)) as detail
  from dcrs
  where category is not null and ${scope.inPeriod(sql`date`)} and ${scope.ofReps(sql`rep_id`)}
    and km - suggested_km >= greatest(${limitOf('excessKm')}, suggested_km * ${limitOf('excessPct')} / 100)`;

const CHECKS = { ...ofCalls, ...ofLists, excessKm };

const found = (scope, kind) => sql`
  select rep_id, date, ${kind}::text as kind, detail, ${kind === 'excessKm' ? sql`extra_km` : sql`0`} as extra_km
  from ${fence(CHECKS[kind](scope))} found where ${isChecked(kind)}`;

export function exceptionFacts(scope) {
  const checks = EXCEPTION_KINDS.map(kind => found(scope, kind));
  return withLimits(sql`
    select * from (${join(checks, ' union all ')}) exceptions
    where ${scope.inPeriod(sql`date`)} and ${scope.ofHolders(sql`rep_id`, sql`date`)}`);
}
