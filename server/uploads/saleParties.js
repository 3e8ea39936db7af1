// Who sold, who bought, and which rep is credited with an uploaded sale.
import max from 'lodash/max.js';
import memoize from 'lodash/memoize.js';
import { addDays, monthEnd, monthOf } from '../../domain/dates/dates.js';
import { saleFault } from '../../domain/sales/saleParties.js';
import { sql } from '../db/sql.js';
import { quoted, reject } from './faults.js';
import {
  codeKey,
  distinct,
  indexBy,
  mayFoldTo,
  preferring,
} from './matching.js';
import { fold } from './reader/text.js';
import { repFinder } from './references.js';

export async function loadParties(tx, rows) {
  const keys = ['from', 'to'].flatMap(side =>
    distinct(rows, values => values[side]).map(fold),
  );
  const months = distinct(rows, values => values.month);
  return {
    outlets: await tx.rows(
      sql`select coalesce(merged_into, id) as id, type, name, code, territory_id, retired from outlets
       where ${mayFoldTo(sql`code`, keys)} or ${mayFoldTo(sql`name`, keys)}`,
    ),
    holdings: await tx.rows(
      sql`select rep_id, territory_id, from_date, to_date from holdings`,
    ),
    // Where a rep entered the month's sales before going, an upload must go to them to count in their place.
    vacancies: await tx.rows(
      sql`select distinct territory_id, month from targets where rep_id is null and not deleted and month = any (${months})
        except select territory_id, month from sales where source = 'rep' and not deleted and month = any (${months})`,
    ),
    company: await tx.row(
      sql`select company_name as name, app_today() as today from settings`,
    ),
  };
}

// Stands for the rep of a vacant territory.
const NOBODY = { id: null, territoryIds: [] };

function holderFinder({ users, holdings, vacancies, company }) {
  const vacant = new Set(vacancies.map(one => one.territoryId + one.month));
  const reps = new Map(
    users.filter(user => user.wasRep).map(rep => [rep.id, rep]),
  );
  const holdingsOf = indexBy(
    holdings.filter(holding => reps.has(holding.repId)),
    holding => holding.territoryId,
  );
  const repsOn = (territoryId, date) =>
    holdingsOf(territoryId)
      // -infinity sorts before any date as text, and infinity after.
      .filter(({ fromDate, toDate }) => fromDate <= date && date < toDate)
      .map(holding => reps.get(holding.repId));

  // A vacant territory's sales go to whoever held it last, if that was in the month.
  function lastReps(territoryId, date) {
    const ended = max(
      holdingsOf(territoryId)
        .map(holding => holding.toDate)
        .filter(toDate => toDate <= date),
    );
    if (!ended) return [];
    const lastDay = addDays(ended, -1);
    return monthOf(lastDay) === monthOf(date)
      ? repsOn(territoryId, lastDay)
      : [NOBODY];
  }

  // The reps of a territory at a month's end, so that an old file credits the same rep after a handover.
  return memoize(
    (territoryId, month) => {
      if (vacant.has(territoryId + month)) return [NOBODY];
      const [date] = [monthEnd(month), company.today].sort();
      const held =
        [repsOn(territoryId, date), lastReps(territoryId, date)].find(
          found => found.length,
        ) ?? repsOn(territoryId, company.today);
      // A first holding may count from the beginning, so who had joined by then decides.
      const [first] = held.map(rep => rep.joinedOn).sort();
      const joined = held.filter(
        rep => rep.joinedOn <= date || rep.joinedOn === first,
      );
      return preferring(joined, rep => rep.active);
    },
    (territoryId, month) => territoryId + month,
  );
}

// Gives `find(values)`, which gives a row's {seller, buyer, rep, territoryId}. The rep's id is null in a vacancy.
export function partyFinder(stored) {
  const findRep = repFinder(stored, user => user.wasRep);
  const holdersOf = holderFinder(stored);
  const withCode = indexBy(stored.outlets, codeKey);
  const named = indexBy(stored.outlets, outlet => fold(outlet.name));
  const ourselves = ['company', fold(stored.company.name)];

  function findOutlet(text, role, faultOf, rep) {
    const key = fold(text);
    const all = [...new Set([...withCode(key), ...named(key)])];
    if (!all.length) reject(`Unknown ${role} ${quoted(text)}`);
    const [outlet, ...others] = [
      one => !faultOf(one),
      one => codeKey(one) === key,
      one => rep?.territoryIds.includes(one.territoryId),
      one => !one.retired,
    ].reduce((left, test) => preferring(left, test), all);
    if (faultOf(outlet)) reject(faultOf(outlet));
    if (others.length)
      reject(
        `The ${role} ${quoted(text)} could mean ${others.length + 1} outlets. Give its code.`,
      );
    return outlet;
  }

  function creditedRep(parties, month) {
    for (const party of parties) {
      const reps = holdersOf(party.territoryId, month);
      if (reps.length === 1) return reps[0];
      if (reps.length)
        reject(
          `The territory of ${party.name} has ${reps.length} reps. Give the rep.`,
        );
    }
    return parties.length
      ? NOBODY
      : reject('Give the rep, the seller or the buyer');
  }

  return ({ kind, month, from, to, rep: repText }) => {
    const given = repText && findRep(repText);
    const sells =
      from && !(kind === 'primary' && ourselves.includes(fold(from)));
    if (sells && kind === 'primary') reject(saleFault(kind, { name: from }));
    const buyer =
      to && findOutlet(to, 'buyer', one => saleFault(kind, null, one), given);
    // With a buyer the seller may be of any territory, so the rep is no clue to it.
    const seller = sells
      ? findOutlet(
          from,
          'seller',
          one => saleFault(kind, one),
          buyer ? undefined : given,
        )
      : undefined;
    const parties = [buyer, seller].filter(Boolean);
    const rep = given ?? creditedRep(parties, month);
    const territories = parties.map(party => party.territoryId);
    const territoryId =
      territories.find(
        id =>
          rep.territoryIds.includes(id) || holdersOf(id, month).includes(rep),
      ) ??
      (rep.territoryIds.length === 1 ? rep.territoryIds[0] : territories[0]);
    return { seller, buyer, rep, territoryId };
  };
}
