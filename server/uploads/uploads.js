// Previews and commits any upload. docs/architecture.md says how one is described.
import { setImmediate as breathe } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import { audit } from '../audit.js';
import { UPLOADS } from './entities/index.js';
import { attempt } from './faults.js';
import { isWrite } from './matching.js';
import { readAside } from './reader/readAside.js';

const ROWS_SHOWN = 200;
const COLUMN_OF_FIELD = { routeAreaId: 'area', territoryId: 'territory' };
const ROWS_PER_TURN = 1_000;
const ROWS_PER_STATEMENT = 10_000;

function actionOf(changes) {
  if (!changes.some(isWrite)) return 'unchanged';
  return changes.every(change => change.action === 'created')
    ? 'created'
    : 'updated';
}

// The keys of the columns in which a row alters what is stored.
function alteredBy(changes, columns) {
  const keys = changes
    .filter(change => change.action === 'updated')
    .flatMap(change => Object.keys(change.fields))
    .map(name => COLUMN_OF_FIELD[name] ?? name);
  return columns.map(({ key }) => key).filter(key => keys.includes(key));
}

function columnsShown({ columns, monthsAcross }, { months }) {
  const replaced = months.length ? monthsAcross.replaces : [];
  return [
    ...Object.entries(columns)
      .filter(([key, column]) => column.help && !replaced.includes(key))
      .map(([key, { label, cell }]) => ({
        key,
        label,
        numeric: Boolean(cell(label).numeric),
      })),
    ...months.map(key => ({ key, label: key, numeric: true })),
  ];
}

async function plan(upload, file, stored) {
  const planner = upload.planner(stored, file.rows);
  const errors = [...file.errors];
  const placed = [];
  for (const rows of chunk(file.rows, ROWS_PER_TURN)) {
    await breathe();
    for (const { row, values } of rows) {
      const result = attempt(errors, row, () => planner.place(values, row));
      if (!result) continue;
      const shown = placed.length < ROWS_SHOWN && result.show();
      placed.push({ row, changes: result.changes, shown });
    }
  }

  const counts = { created: 0, updated: 0, unchanged: 0 };
  placed.forEach(({ changes }) => (counts[actionOf(changes)] += 1));
  const columns = columnsShown(upload, file);
  const understood = ({ row, changes, shown }) => ({
    row,
    action: actionOf(changes),
    altered: alteredBy(changes, columns),
    ...Object.fromEntries(columns.map(({ key }) => [key, shown[key] ?? null])),
  });
  return {
    planner,
    counts,
    report: {
      ...counts,
      errors: errors.sort((one, other) => one.row - other.row),
      rows: placed.slice(0, ROWS_SHOWN).map(understood),
      columns,
      ignored: file.ignored,
      passedOver: file.passedOver,
    },
  };
}

export async function preview(transact, entity, bytes) {
  const upload = UPLOADS[entity];
  const file = await readAside(bytes, entity);
  const stored = await transact(tx => upload.load(tx, file.rows), {
    readOnly: true,
  });
  return (await plan(upload, file, stored)).report;
}

export async function commit(transact, entity, bytes) {
  const upload = UPLOADS[entity];
  const file = await readAside(bytes, entity);
  return transact(async tx => {
    // Taken before anything is read, so that a commit sees all that the one before it stored.
    upload.lock(tx);
    const stored = await upload.load(tx, file.rows);
    const { planner, counts, report } = await plan(upload, file, stored);
    for (const [write, changes] of planner.writes()) {
      for (const some of chunk(changes.filter(isWrite), ROWS_PER_STATEMENT)) {
        write(tx, some);
        await breathe();
      }
    }
    audit(tx, 'upload.commit', {
      entity,
      ...counts,
      errors: report.errors.length,
    });
    return report;
  });
}
