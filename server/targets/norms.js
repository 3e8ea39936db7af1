import { visitNorms as normsRules } from '../../domain/targets/targets.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { visitNorms } from '../db/tables.js';
import { notFound } from '../errors.js';

export const listNorms = tx =>
  tx.rows(
    sql`select ${visitNorms.shown} from visit_norms where not deleted order by from_month desc`,
  );

export function saveNorms(tx, norms) {
  visitNorms.save(tx, [{ ...norms, deleted: false }]);
  audit(tx, 'norms.save', norms);
}

export async function changeNorms(tx, fromMonth, change) {
  const before = await tx.row(
    sql`select ${visitNorms.shown} from visit_norms where from_month = ${fromMonth} and not deleted for update`,
  );
  if (!before) throw notFound('No norms start in that month');
  saveNorms(tx, normsRules.parse({ ...before, ...change }));
}

export function removeNorms(tx, fromMonth) {
  tx.send(
    sql`update visit_norms set deleted = true where from_month = ${fromMonth}`,
  );
  audit(tx, 'norms.remove', { fromMonth });
}
