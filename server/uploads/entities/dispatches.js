import { randomUUID } from 'node:crypto';
import { productLabel } from '../../../domain/values/labels.js';
import { sql } from '../../db/sql.js';
import { dispatches } from '../../db/tables.js';
import { lockDispatches } from '../../dispatches/dispatches.js';
import {
  changeOf,
  Claims,
  distinct,
  indexBy,
  preferring,
} from '../matching.js';
import * as cell from '../reader/cells.js';
import { fold } from '../reader/text.js';
import {
  loadReferences,
  productColumns,
  productFinder,
  qtyColumn,
  repColumn,
  repFinder,
  repIdsNamed,
} from '../references.js';
import { saveTo } from '../writing.js';

const columns = {
  rep: repColumn,
  ...productColumns,
  date: {
    label: 'Date',
    required: true,
    names: [
      'dispatch date, despatch date, date of dispatch',
      'date',
      'sent on, challan date',
    ],
    cell: cell.date,
    help: 'Such as 2027-04-25 or 25-Apr-27.',
  },
  qty: qtyColumn(
    ['dispatch', 'dispatched', 'despatch', 'sample'],
    1,
    'Whole units.',
  ),
  reference: {
    label: 'Reference',
    names: [
      'reference, ref, ref no, reference no',
      'challan no, challan, dc no',
      'invoice no',
      'docket no, lr no',
    ],
    cell: cell.digits(),
    help: 'A challan or docket number. It tells two dispatches of one day apart.',
  },
};

const keyOf = ({ repId, date, productId, reference }) =>
  repId + date + productId + fold(reference);

async function load(tx, rows) {
  const references = await loadReferences(tx);
  return {
    ...references,
    stored: await tx.rows(
      sql`select ${dispatches.stored} from dispatches
        where kind = 'dispatch' and rep_id = any (${repIdsNamed(references, rows)})
          and date = any (${distinct(rows, values => values.date)})`,
    ),
  };
}

const REPLACE = {
  topic: 'replace',
  title: 'Should these replace a stored dispatch?',
  help: 'For a second dispatch on the same day, give the row a reference.',
  forAll: true,
  options: [
    { value: 'skip', label: 'Skip the row' },
    { value: 'replace', label: 'Replace' },
  ],
};

function planner({ stored, ...references }, rows, { ask }) {
  const findRep = repFinder(references);
  const findProduct = productFinder(references);
  const storedAt = indexBy(stored, keyOf);
  const claims = new Claims('rep, product, date and reference');
  const changes = [];

  function place(values, row) {
    const { date, qty, reference = '' } = values;
    const rep = findRep(values.rep);
    const product = findProduct(values);
    const given = { repId: rep.id, productId: product.id, date, reference };
    const key = keyOf(given);
    claims.take(key, row);
    // A removed dispatch still holds its key, so it is the one that comes back.
    const [found] = preferring(storedAt(key), one => !one.deleted);
    const change = changeOf(
      found?.deleted ? undefined : found,
      { qty, deleted: false },
      found ?? { ...given, id: randomUUID() },
    );
    const label = productLabel(references.products, product.id);
    const show = () => ({ ...change.after, rep: rep.email, product: label });
    if (change.action === 'updated' && !reference) {
      const answer = ask(REPLACE, {
        subject: `${rep.email}, ${label}, ${date}`,
        detail: `${found.qty} stored, ${qty} in the file`,
        message: `A dispatch of ${found.qty} is already stored for this rep, product and date. Replace it, or give the row a reference.`,
      });
      if (answer === 'skip') return { changes: [], skipped: true, show };
    }
    changes.push(change);
    return { changes: [change], show };
  }

  return { place, writes: () => [[saveTo(dispatches), changes]] };
}

export default {
  label: 'Dispatches',
  summary:
    'Samples sent to reps. A row with the rep, product, date and reference of a stored dispatch corrects its quantity.',
  columns,
  lock: lockDispatches,
  load,
  planner,
};
