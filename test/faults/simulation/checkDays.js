// Every day's pay and status, reckoned from the stored calls, plans, leave and rates. Of a report it takes only
// what the rep claimed and whether it is unlocked. Nothing here uses the product's rules or arithmetic.
import assert from 'node:assert/strict';
import { selectDayOf } from '../../../src/Redux/daySelectors.js';
import { cents, sum } from './checks.js';

const DAY_MS = 86_400_000;
const SUNDAY = 0;
const FIRST_DATE = '2027-03-24';
const RESTS = ['leave', 'holiday'];
const shifted = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const newest = (rows, field) =>
  rows.toSorted((a, b) => a[field] - b[field]).at(-1);

function factsOf(stored, repId, date) {
  const own = rows => rows.filter(row => row.repId === repId && !row.deleted);
  const plans = states =>
    own(stored.tourPlans).filter(
      plan => date.startsWith(plan.month) && states.includes(plan.state),
    );
  const dayIn = plan => plan?.days.find(day => day.date === date);
  const hasLeave = state =>
    own(stored.leaves).some(
      leave =>
        leave.state === state && leave.fromDate <= date && date <= leave.toDate,
    );
  const approved = newest(plans(['approved']), 'decidedAt');
  const revision = own(stored.dayRevisions).find(
    each => each.date === date && each.state !== 'rejected',
  );
  const wholeDay = revision?.half === false ? revision : undefined;
  const replaced = wholeDay?.state === 'approved';
  return {
    revision,
    report: own(stored.dcrs).find(day => day.date === date),
    calls: own(stored.calls).filter(call => call.date === date),
    lines: own(stored.expenses).filter(
      line => line.date === date && line.kind !== 'other',
    ),
    onLeave: hasLeave('approved'),
    asksLeave: hasLeave('submitted'),
    approved: replaced ? wholeDay : dayIn(approved),
    // The day's own revision first, then the plan in force, then the one that awaits approval.
    planned: replaced
      ? [wholeDay]
      : [
          wholeDay,
          dayIn(approved ?? newest(plans(['draft', 'submitted']), 'editedAt')),
          dayIn(newest(plans(['submitted']), 'editedAt')),
        ].filter(Boolean),
  };
}

// The categories that the day's close is paid by, none for a day of rest, or null if it no longer counts.
function placesOf(facts, areas) {
  const { report, calls, onLeave, asksLeave, planned, revision } = facts;
  const categoriesOf = day =>
    (day?.routeAreaIds ?? []).map(
      id => areas.find(area => area.id === id).category,
    );
  if (report?.closedAs === 'field')
    return calls.length
      ? [...calls.map(call => call.category), ...categoriesOf(revision)]
      : null;
  if (!report?.closedAs || calls.length) return null;
  if (RESTS.includes(report.closedAs)) {
    const rests = planned.some(day => RESTS.includes(day.workType));
    return onLeave || asksLeave || rests ? [] : null;
  }
  const work =
    !onLeave &&
    planned.find(day => !['field', ...RESTS].includes(day.workType));
  return work ? ['HQ', ...categoriesOf(work)] : null;
}

function dueFor(report, places, rates) {
  const category = ['OUT', 'EX', 'HQ'].find(each => places?.includes(each));
  if (!category) return 0;
  const rate = rates
    .filter(each => each.category === category && each.from <= report.date)
    .reduce((latest, each) => (each.from >= latest.from ? each : latest));
  return (
    cents(rate.dailyAmount) +
    Math.floor((cents(report.km) * cents(rate.ratePerKm) + 50) / 100)
  );
}

function statusOf(date, facts, places, { today, joinedOn }) {
  const { report, calls, onLeave, approved } = facts;
  const unlocked = report?.state === 'unlocked';
  if (unlocked && (calls.length || places?.length)) return 'unlocked';
  if (places?.length) return report.late ? 'late' : 'closed';
  if (calls.length) return 'open';
  if (new Date(date).getUTCDay() === SUNDAY) return 'off';
  if (onLeave) return 'leave';
  if (RESTS.includes(approved?.workType)) return approved.workType;
  if (places && !unlocked) return report.closedAs;
  if (date < joinedOn) return 'none';
  return date < shifted(today, -1) ? 'missed' : 'open';
}

export async function checkDays(world, stored, tally) {
  const { server, territories, rates } = world;
  const today = await server.today();
  const areas = territories.flatMap(territory => territory.routeAreas);
  const earliest = [FIRST_DATE, ...stored.dcrs.map(day => day.date)].sort()[0];

  for (const { id, joinedOn } of stored.users) {
    const { rows } = await server.admin.get(
      `/admin/reports/reporting-status?from=${earliest}&to=${today}&repId=${id}&by=repDay`,
    );
    const phones = world.phones.filter(phone => phone.rep.id === id);
    for (let date = earliest; date <= today; date = shifted(date, 1)) {
      const facts = factsOf(stored, id, date);
      const { report, calls, lines } = facts;
      const places = placesOf(facts, areas);
      const status = statusOf(date, facts, places, { today, joinedOn });
      const day = `${date}, ${JSON.stringify(facts)}`;

      assert.equal(report?.callCount ?? 0, calls.length);
      assert.equal(
        sum(lines.map(line => line.amount)),
        dueFor(report, places, rates),
        `The pay for ${day}`,
      );
      assert.equal(
        rows.find(row => row.date === date)?.status ?? 'none',
        status,
        `The report’s status of ${day}`,
      );
      // A phone also shows the work that was refused.
      for (const phone of phones.filter(each => !each.outbox().length))
        assert.equal(
          phone.select(selectDayOf)(date).status,
          status,
          `A phone’s status of ${day}`,
        );

      tally(`days ${status}`);
      if (lines.length && facts.revision)
        tally(calls.length ? 'half days paid' : 'revised days paid');
      if (lines.length) tally('days paid');
      if (lines.some(line => line.kind === 'adjustment'))
        tally('days adjusted');
      if (report?.closedAt && !places)
        tally(`closes lapsed: ${report.closedAs ?? 'not worked'}`);
    }
  }
}
