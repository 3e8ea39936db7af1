// What must hold once a story has settled. Nothing here uses the product's rules or arithmetic.
import assert from 'node:assert/strict';
import { identifier } from '../../../server/db/sql.js';
import { isAncestor, markOf } from './lineage.js';

export const cents = amount => Math.round(amount * 100);
export const sum = amounts =>
  amounts.reduce((total, amount) => total + cents(amount), 0);

export async function readServer({ server, reps, territories }) {
  const repIds = reps.map(rep => rep.id);
  const where = (table, column, ids) =>
    server.sql`select * from ${identifier(table)} where ${identifier(column)} = any (${ids})`;
  const stored = {
    users: await where('users', 'id', repIds),
    outlets: await where(
      'outlets',
      'territory_id',
      territories.map(({ id }) => id),
    ),
  };
  for (const table of ['calls', 'dcrs', 'expenses', 'statements', 'leaves'])
    stored[table] = await where(table, 'rep_id', repIds);
  stored.tourPlans = await where('tour_plans', 'rep_id', repIds);
  stored.dayRevisions = await where('day_revisions', 'rep_id', repIds);
  return stored;
}

function isStored(version, row) {
  if (version.deleted) return !row || row.deleted;
  if (version.entity === 'statements') return Boolean(row);
  return Boolean(row) && !row.deleted && markOf(row) === version.mark;
}

// The rep's other phone, or an admin, went on from this very version or from a later unlock, or
// closed again a day that had reopened.
function isSuperseded(version, row, { versions }) {
  // A month's later submission replaces the plan that awaited approval.
  if (
    version.entity === 'tourPlans' &&
    row?.deleted &&
    row.state === 'submitted'
  )
    return markOf(row) === version.mark || isAncestor(version, row, versions);
  if (version.entity !== 'dcrs')
    return row && isAncestor(version, row, versions);
  return versions.some(
    other =>
      other.id === version.id &&
      other.mark === row?.remarks &&
      (other.unlockCount > version.unlockCount || version.mayLapse),
  );
}

export function checkNothingLost(world, stored, tally) {
  for (const phone of world.phones) {
    const refused = new Map(phone.outbox().map(entry => [entry.id, entry]));
    for (const { entity, status, message } of refused.values()) {
      assert.ok(
        status !== 'pending' && message,
        `One of ${entity} is neither sent nor refused`,
      );
      const isOnlyPhone = phone === world.phones[2];
      assert.ok(
        entity !== 'calls' || !isOnlyPhone || phone.shaken,
        `An honest call was refused: ${message}`,
      );
      assert.ok(
        !/another device/.test(message) || !isOnlyPhone || entity === 'outlets',
        `One of ${entity} conflicted with its own phone`,
      );
      if (/another device/.test(message)) tally('conflicts in view');
    }
    for (const version of phone.saved.values()) {
      const row = stored[version.entity].find(({ id }) => id === version.id);
      if (refused.has(version.id)) tally('refused in view');
      else if (isStored(version, row)) tally('on the server');
      else if (isSuperseded(version, row, world))
        tally('replaced by a later edit');
      else
        assert.fail(
          `Lost: ${JSON.stringify(version)}; the server has ${JSON.stringify(row)}`,
        );
    }
  }

  // Nor is anything there twice, or there that nobody saved.
  const marked = [
    ...stored.calls,
    ...stored.leaves,
    ...stored.dayRevisions,
    ...stored.tourPlans,
    ...stored.expenses.filter(line => line.kind === 'other'),
    ...stored.dcrs.filter(day => day.closedAt),
    ...stored.outlets.filter(outlet => outlet.notes),
  ];
  for (const row of marked) {
    const version = world.versions.find(
      ({ id, mark }) => id === row.id && mark === markOf(row),
    );
    assert.ok(version, `Nobody saved ${JSON.stringify(row)}`);
    assert.deepEqual(
      [row.km, row.amount, row.orders && (row.orders[0]?.qty ?? 0)],
      [version.km, version.amount, version.qty],
    );
  }
}

const COMPARED = {
  outlets: ['rev', 'notes', 'routeAreaId'],
  calls: ['rev', 'notes', 'date', 'orderValue'],
  dcrs: ['state', 'km', 'remarks', 'unlockCount', 'callCount', 'category'],
  expenses: ['kind', 'month', 'amount'],
  statements: ['state', 'total'],
  leaves: ['state', 'reason'],
  dayRevisions: ['state', 'workType', 'half', 'reason'],
  tourPlans: ['rev', 'days'],
};

// Each phone holds exactly what its rep may see, as the server has it.
export function checkAgreement({ phones }, stored) {
  for (const phone of phones) {
    const { id, territoryIds } = stored.users.find(
      user => user.id === phone.rep.id,
    );
    const { rows } = phone.state().records;
    for (const [entity, fields] of Object.entries(COMPARED)) {
      const summary = list =>
        Object.fromEntries(
          list
            .filter(row => !row.deleted)
            .map(row => [row.id, fields.map(field => row[field])]),
        );
      const visible = stored[entity].filter(row =>
        entity === 'outlets'
          ? territoryIds.includes(row.territoryId)
          : row.repId === id,
      );
      assert.deepEqual(
        summary(Object.values(rows[entity] ?? {})),
        summary(visible),
      );
    }
    for (const area of Object.values(rows.routeAreas ?? {}))
      assert.ok(
        territoryIds.includes(area.territoryId),
        'A phone holds another territory’s area',
      );
    for (const outletId of Object.keys(rows.recalls ?? {}))
      assert.ok(
        rows.outlets[outletId],
        'A phone holds the visits of another territory’s outlet',
      );
  }
}

function checkOrder({ prices, versions }, call) {
  const time = call.time.getTime();
  // A clock that runs ahead dates a call after its arrival, when later prices were not yet known.
  const earliest = Math.min(
    time,
    versions.find(({ id }) => id === call.id).savedAt,
  );
  const fair = prices.filter(
    ({ from }, index) => from <= time && !(prices[index + 1]?.from <= earliest),
  );
  const qty = call.orders[0]?.qty ?? 0;
  assert.ok(
    fair.some(({ price }) => cents(price) * qty === cents(call.orderValue)),
    `${qty} units were valued at ${call.orderValue}`,
  );
}

export function checkMoney(world, stored) {
  const calls = stored.calls.filter(call => !call.deleted);
  const lines = stored.expenses.filter(line => !line.deleted);
  calls.forEach(call => checkOrder(world, call));

  for (const { id, repId, month, state, total } of stored.statements) {
    if (state !== 'approved') continue;
    const inMonth = lines.filter(
      line => line.repId === repId && line.month === month,
    );
    assert.equal(
      total,
      world.approvedTotals.get(id),
      'An approved total changed',
    );
    assert.equal(
      sum(inMonth.map(line => line.amount)),
      cents(total),
      'An approved month’s lines changed',
    );
  }
}
