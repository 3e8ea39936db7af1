// Previews and commits any upload. docs/architecture.md says how one is described.
import { setImmediate as breathe } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import uniqBy from 'lodash/uniqBy.js';
import { audit } from '../audit.js';
import { UPLOADS } from './entities/index.js';
import { attempt } from './faults.js';
import { loadMappings, saveMapping } from './mappings.js';
import { isWrite } from './matching.js';
import { createQuestions } from './questions.js';
import { readAside } from './reader/readAside.js';

const ROWS_SHOWN = 200;
const ROWS_LOGGED = 1_000;
// With the required columns, these say which record a row is.
const NAMING = ['area', 'packSize', 'from', 'to'];
const ROWS_PER_TURN = 1_000;
const ROWS_PER_STATEMENT = 10_000;

function actionOf(changes) {
  if (!changes.some(isWrite)) return 'unchanged';
  return changes.every(change => change.action === 'created')
    ? 'created'
    : 'updated';
}

// The columns in which a row alters what is stored, as [{key, before, after}].
function differencesOf({ changes, show, showBefore }, columns) {
  if (actionOf(changes) !== 'updated') return [];
  const [before, after] = [{}, {}];
  for (const change of changes.filter(one => one.action === 'updated')) {
    for (const key in change.fields)
      [before[key], after[key]] = [change.before[key], change.after[key]];
  }
  const shown = show();
  for (const [key, value] of Object.entries(showBefore?.() ?? {}))
    [before[key], after[key]] = [value, shown[key]];
  return columns
    .map(({ key }) => ({
      key,
      before: before[key] ?? null,
      after: after[key] ?? null,
    }))
    .filter(one => !isEqual(one.before, one.after));
}

// Every row that alters a stored record.
async function changesOf(placed, columns, upload) {
  const standIns = Object.values(upload.columns).map(column => column.or);
  const naming = columns.filter(
    ({ key, numeric }) =>
      !numeric &&
      (upload.columns[key].required ||
        NAMING.includes(key) ||
        standIns.includes(key)),
  );
  function describe(result) {
    const differences = differencesOf(result, columns);
    if (!differences.length) return [];
    const shown = result.show();
    const record = naming
      .map(({ key }) => shown[key])
      .filter(Boolean)
      .join(' · ');
    return { row: result.row, record, differences };
  }
  const changes = [];
  // Rows that are added up share one change, which is listed once.
  const distinct = uniqBy(placed, result => result.changes.at(-1));
  for (const some of chunk(distinct, ROWS_PER_TURN)) {
    await breathe();
    changes.push(...some.flatMap(describe));
  }
  return changes;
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

async function plan(upload, file, stored, { mapping }) {
  const questions = createQuestions(mapping?.answers);
  const planner = upload.planner(stored, file.rows, {
    ask: questions.ask,
    overlooked: file.overlooked,
    keysRead: file.keysRead,
  });
  const errors = [...file.errors];
  const placed = [];
  for (const rows of chunk(file.rows, ROWS_PER_TURN)) {
    await breathe();
    for (const { row, values } of rows) {
      const result = attempt(errors, row, () => planner.place(values, row));
      if (result) placed.push({ row, ...result });
    }
  }

  const counts = { created: 0, updated: 0, unchanged: 0 };
  placed.forEach(({ changes }) => (counts[actionOf(changes)] += 1));
  const columns = columnsShown(upload, file);
  function understood(result) {
    const shown = result.show();
    return {
      row: result.row,
      action: actionOf(result.changes),
      ...(result.skipped && { skipped: true }),
      altered: differencesOf(result, columns).map(({ key }) => key),
      ...Object.fromEntries(
        columns.map(({ key }) => [key, shown[key] ?? null]),
      ),
    };
  }
  return {
    planner,
    placed,
    counts,
    report: {
      ...counts,
      errors: errors.sort((one, other) => one.row - other.row),
      rows: placed.slice(0, ROWS_SHOWN).map(understood),
      columns,
      ignored: file.ignored,
      passedOver: file.passedOver,
      source: file.source,
      questions: [...file.questions, ...questions.list()],
    },
  };
}

async function read(transact, entity, bytes, choices) {
  const remembered = await transact(tx => loadMappings(tx, entity));
  return readAside(bytes, entity, { ...choices, remembered });
}

export async function preview(transact, entity, bytes, choices) {
  const upload = UPLOADS[entity];
  const file = await read(transact, entity, bytes, choices);
  const stored = await transact(tx => upload.load(tx, file.rows), {
    readOnly: true,
  });
  const { report, placed } = await plan(upload, file, stored, choices);
  return {
    ...report,
    changes: await changesOf(placed, report.columns, upload),
  };
}

export async function commit(transact, entity, bytes, choices) {
  const upload = UPLOADS[entity];
  const file = await read(transact, entity, bytes, choices);
  return transact(async tx => {
    // Taken before anything is read, so that a commit sees all that the one before it stored.
    upload.lock(tx);
    const stored = await upload.load(tx, file.rows);
    const { planner, placed, counts, report } = await plan(
      upload,
      file,
      stored,
      choices,
    );
    for (const [write, changes] of planner.writes()) {
      for (const some of chunk(changes.filter(isWrite), ROWS_PER_STATEMENT)) {
        await write(tx, some);
        await breathe();
      }
    }
    saveMapping(tx, entity, file.mapping);
    const updated = placed
      .filter(({ changes }) => actionOf(changes) === 'updated')
      .slice(0, ROWS_LOGGED);
    audit(tx, 'upload.commit', {
      entity,
      fileName: choices.fileName,
      sheet: file.source.sheet,
      ...counts,
      errors: report.errors.length,
      ...(updated.length && {
        changes: await changesOf(updated, report.columns, upload),
      }),
    });
    return report;
  });
}
