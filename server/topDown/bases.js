// Who gets a share of a top-down figure, and what it can be shared by.
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { normsFor, requiredVisits } from '../../domain/outlets/outlets.js';
import { alphabetical, sql } from '../db/sql.js';
import { listNorms } from '../targets/norms.js';
import { salesBefore, territoryOfSale } from '../targets/preview.js';

// A vacant territory is in the team that its last rep was in.
const readTerritories = (tx, month) =>
  tx.rows(sql`
    select t.id, 'territory' as by, t.name, u.id as rep_id, array[t.id] as territory_ids,
      case when u.id is not null then u.manager_id else (
        select p.manager_id from holdings h join postings p on p.user_id = h.rep_id
          and daterange(p.from_date, p.to_date) @> least(app_today(), h.to_date - 1)
        where h.territory_id = t.id order by h.to_date desc limit 1) end as manager_id
    from territories t left join month_holder(t.id, ${month}) holder on true left join users u on u.id = holder.rep_id
    order by ${alphabetical(sql`t.name`)}`);

// A territory's target is one rep's, so another who works there needs a share of their own.
async function readOwners(tx, month) {
  const territories = await readTerritories(tx, month);
  const holderIds = territories.map(({ repId }) => repId).filter(Boolean);
  const reps = await tx.rows(sql`
    select id, 'rep' as by, name, id as rep_id, territory_ids, manager_id from users
    where role = 'rep' and active and territory_ids <> '{}' and id <> all (${holderIds})
    order by ${alphabetical(sql`name`)}`);
  return [...territories, ...reps];
}

const readSales = (tx, sales, repIds) =>
  tx.rows(sql`
    with sold as (
      select rep_id, territory_id, product_id, case when territory_id is null then month::text end as month, sum(value) as value
      from ${sales} group by 1, 2, 3, 4
    )
    select case when rep_id = any (${repIds}) then rep_id else ${territoryOfSale(sql`sold`)} end as owner_id,
      product_id, greatest(round(sum(value)), 0) as value
    from sold group by 1, 2`);

export async function readBases(tx, { from, to }, today) {
  const owners = await readOwners(tx, to);
  const pastSales = salesBefore(from, today);
  const repIds = owners.filter(({ by }) => by === 'rep').map(({ id }) => id);
  const [sales, units, doctors, allNorms] = await Promise.all([
    readSales(tx, pastSales, repIds),
    tx.rows(
      sql`select product_id, month, greatest(sum(qty), 0) as qty from ${pastSales} group by 1, 2`,
    ),
    tx.rows(sql`select territory_id, visit_class, count(*) from outlets
      where type = 'doctor' and not retired group by 1, 2`),
    listNorms(tx),
  ]);

  const unitsSold = {};
  for (const { productId, month, qty } of units) {
    unitsSold[productId] ??= Array(12).fill(0);
    unitsSold[productId][month.slice(5) - 1] = qty;
  }
  const norms = normsFor(allNorms, from);
  const salesOf = groupBy(sales, 'ownerId');
  const doctorsIn = groupBy(doctors, 'territoryId');
  const workedBy = countBy(owners.flatMap(owner => owner.territoryIds));
  const visitsDue = id =>
    sumBy(
      doctorsIn[id],
      ({ visitClass, count }) => count * requiredVisits(norms, visitClass),
    );
  return {
    unitsSold,
    owners: owners.map(({ territoryIds, ...owner }) => ({
      ...owner,
      potential: Math.round(
        sumBy(territoryIds, id => visitsDue(id) / workedBy[id]),
      ),
      sales: Object.fromEntries(
        (salesOf[owner.id] ?? []).map(row => [row.productId, row.value]),
      ),
    })),
  };
}
