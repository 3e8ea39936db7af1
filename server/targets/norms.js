import { audit } from '../audit.js';
import { visitNorms } from '../db/tables.js';

export const listNorms = tx =>
  tx.rows(
    `select ${visitNorms.shown} from visit_norms where not deleted order by from_month desc`,
  );

export function saveNorms(tx, norms) {
  visitNorms.save(tx, [{ ...norms, deleted: false }]);
  audit(tx, 'norms.save', norms);
}

export function removeNorms(tx, fromMonth) {
  tx.send('update visit_norms set deleted = true where from_month = $1', [
    fromMonth,
  ]);
  audit(tx, 'norms.remove', { fromMonth });
}
