// Merges a duplicate outlet into the one that stays, the survivor.
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import { addDays, monthOf, monthStart } from '../../domain/dates/dates.js';
import { historyIds } from '../../domain/outlets/merges.js';
import { isStockist } from '../../domain/outlets/outlets.js';
import { sql } from '../db/sql.js';
import { outlets } from '../db/tables.js';
import { conflict, invalid, notFound } from '../errors.js';
import { auditOutlets } from '../outlets/auditOutlets.js';
import { shareStockists } from '../outlets/sharedStockists.js';
import { moveRecords } from './moveRecords.js';

// Those that the survivor takes from the duplicate where it has none. A code stays where it is,
// since past reports and the office's files go by it.
const DETAILS = [
  'speciality',
  'visitClass',
  'phone',
  'notes',
  'hospital',
  'address',
  'qualification',
  'registrationNo',
  'email',
  'birthday',
  'visitDays',
  'visitHours',
];
const MAX_LINKS = 20;
const allOf = (...lists) => {
  const ids = union(...lists).slice(0, MAX_LINKS);
  return ids.length ? ids : null;
};

function combined(survivor, duplicate) {
  const blanks = DETAILS.filter(name => survivor[name] === null);
  const outlet = { ...survivor, ...pick(duplicate, blanks) };
  outlet.focusProductIds = allOf(
    survivor.focusProductIds,
    duplicate.focusProductIds,
  );
  if (duplicate.territoryId === survivor.territoryId)
    outlet.chemistIds = allOf(survivor.chemistIds, duplicate.chemistIds);
  // The database drops the survivor's own area and territory, and areas of other territories.
  if (outlet.type === 'doctor')
    outlet.otherAreaIds = allOf(
      survivor.otherAreaIds,
      [duplicate.routeAreaId],
      duplicate.otherAreaIds,
    );
  outlet.otherTerritoryIds = isStockist(outlet.type)
    ? union(
        survivor.otherTerritoryIds,
        [duplicate.territoryId],
        duplicate.otherTerritoryIds,
      )
    : null;
  return outlet;
}

function requireMergeable(duplicate, survivor) {
  for (const outlet of [duplicate, survivor]) {
    if (outlet.mergedInto)
      throw conflict(`${outlet.name} was already merged into another outlet`);
  }
  if (duplicate.type !== survivor.type)
    throw invalid('Only outlets of the same type can be merged');
  if (survivor.retired)
    throw conflict(
      `${survivor.name} is retired. Restore it first, or keep the other outlet`,
    );
}

export async function mergeOutlet(tx, { today }, id, into) {
  if (id === into) throw invalid('An outlet cannot be merged into itself');
  // No push may store a call on the duplicate while its calls are being moved.
  tx.send(sql`select lock_all_reps()`);
  const rows = await tx.rows(
    sql`select ${outlets.stored} from outlets where id in (${id}, ${into}) order by id for no key update`,
  );
  if (rows.length < 2) throw notFound('There is no such outlet');
  const [duplicate, survivor] = rows[0].id === id ? rows : rows.reverse();
  const read = outletId =>
    tx.row(sql`select ${outlets.shown} from outlets where id = ${outletId}`);

  const isRepeat = duplicate.mergedInto === (survivor.mergedInto ?? into);
  if (isRepeat) return read(duplicate.mergedInto);
  requireMergeable(duplicate, survivor);

  const kept = combined(survivor, duplicate);
  const ids = historyIds(duplicate);
  const from = monthStart(monthOf(today));
  outlets.save(tx, [kept]);
  shareStockists(tx, [kept]);
  tx.send(
    sql`update outlets set merged_ids = merged_ids || ${ids}::uuid[] where id = ${into}`,
  );
  tx.send(
    sql`update outlets set merged_into = ${into}, merged_ids = null,
      retired = true, retired_reason = ${`Merged into ${kept.name}`}
    where id = any (${ids})`,
  );
  // Retiring alone would leave the doctor on this month's list twice.
  tx.send(
    sql`update outlets set listed_to = least(listed_to, ${addDays(from, -1)}::date) where id = ${id}`,
  );
  await tx.asSystem(() => moveRecords(tx, { ids, survivor: kept, from }));
  const merged = await read(into);
  await auditOutlets(tx, 'outlet.merge', [[survivor, merged]], {
    id,
    name: duplicate.name,
    into: kept.name,
  });
  return merged;
}
