// Each report's default rows, worked out the slow and plain way, with none of the server's SQL.
// Every function gives {[row key]: figures}.
import _ from 'lodash';
import { priceAt } from '../../../domain/calls/calls.js';
import {
  dateRange,
  datesOfMonth,
  monthRange,
} from '../../../domain/dates/dates.js';
import { dayStatus } from '../../../domain/days/days.js';
import { average, percent, sumMoney } from '../../../domain/values/money.js';
import { normsFor, requiredVisits } from '../../../domain/outlets/outlets.js';
import { plannedDay } from '../../../domain/plans/plans.js';
import { reckonExceptions } from './reckonExceptions.js';

const sum = (list, key) => sumMoney(_.map(list, key));
const count = (list, test) => _.filter(list, test).length;
const per = (list, keyOf, figures) =>
  _.mapValues(_.groupBy(list, keyOf), figures);
const linesOf = (calls, list) =>
  calls.flatMap(call => call[list].map(line => ({ ...call, ...line })));
const visitsTo = (calls, ...types) =>
  _.uniqBy(
    calls.filter(
      call => call.outcome === 'met' && types.includes(call.outletType),
    ),
    call => call.repId + call.date + call.outletId,
  );
const TRADE = ['chemist', 'stockist', 'superStockist'];

// `visible` are the reps whom the reader may see, and `reps` those asked about. Null is everyone.
// `alone` says that one rep was asked about, and not a team.
export function reckon(
  facts,
  { outlets, users },
  { from, to, visible, reps: asked, alone, basis = 'secondary' },
) {
  const reps = users.filter(user => !asked || asked.includes(user.id));
  const ofReps = list =>
    list.filter(row => reps.some(rep => rep.id === row.repId));
  const dated = list => list.filter(row => from <= row.date && row.date <= to);
  const months = monthRange(from.slice(0, 7), to.slice(0, 7));
  const monthly = list =>
    ofReps(list).filter(row => months.includes(row.month));
  const calls = dated(ofReps(facts.calls));
  const callsOf = (repId, date) =>
    calls.filter(call => call.repId === repId && (!date || call.date === date));
  // Nobody changed manager before the first day of `managersAt`.
  const managerOn = (id, date) =>
    facts.managersAt
      ? (facts.managersAt[date] ?? _.values(facts.managersAt)[0])[id]
      : _.find(users, { id }).managerId;
  const dcrOf = (repId, date) => _.find(facts.dcrs, { repId, date });
  const revisionOf = (repId, date) =>
    _.filter(facts.dayRevisions, { repId, date }).find(
      ({ state }) => state !== 'rejected',
    );
  const fieldDaysOf = repId =>
    _.sumBy(_.uniqBy(callsOf(repId), 'date'), ({ date }) =>
      revisionOf(repId, date) ? 0.5 : 1,
    );
  const calendarOf = rep => ({
    plans: _.filter(facts.tourPlans, { repId: rep.id }),
    leaves: _.filter(facts.leaves, { repId: rep.id }),
    holidays: facts.holidays,
    weeklyOff: [7],
    joinedOn: rep.joinedOn,
    offDuty: rep.owesUntil && [{ since: rep.owesUntil, until: 'infinity' }],
  });

  // A rep's list, or with no rep the company's. A former rep has the outlets of their last day.
  const listOf = ({ territoryIds, joinedOn, lastDay = to, ...rep } = {}) =>
    _.filter(rep.outlets ?? outlets, { type: 'doctor' })
      .filter(({ territoryId }) => territoryIds?.includes(territoryId) ?? true)
      .map(doctor => ({
        ...doctor,
        lastDay,
        dueFrom: _.max([doctor.listedFrom, joinedOn, from]),
        dueTo: _.min([doctor.listedTo, lastDay]),
      }))
      .filter(({ dueFrom, dueTo }) => dueFrom <= dueTo);

  // Others' visits in a territory, earlier in the month in which the rep took it over.
  const inheritedBy = ({ id }) =>
    _.filter(facts.takeovers, { repId: id }).flatMap(({ territoryId, date }) =>
      visitsTo(_.filter(facts.calls, { territoryId }), 'doctor').filter(
        visit =>
          date <= to &&
          visit.repId !== id &&
          date.slice(0, 7) < visit.date &&
          visit.date < date,
      ),
    );

  function doctorsOf(lists, theirCalls, inherited = []) {
    const visits = visitsTo(theirCalls, 'doctor');
    return outlets.flatMap(outlet => {
      const own = _.filter(visits, { outletId: outlet.id });
      const entries = _.filter(lists, { id: outlet.id });
      if (!own.length && !entries.length) return [];
      const doctor = _.maxBy(entries, 'lastDay') ?? outlet;
      const isDue = month =>
        entries.some(
          ({ dueFrom, dueTo }) => dueFrom <= `${month}-31` && month <= dueTo,
        );
      const earlier = _.filter(inherited, { outletId: outlet.id });
      const madeIn = (month, list) =>
        count(list, visit => visit.date.startsWith(month));
      const owed = months
        .map(month => ({
          month,
          required: Math.max(
            0,
            (doctor.visitsPerMonth ??
              requiredVisits(
                normsFor(facts.visitNorms, month),
                doctor.visitClass,
              )) - madeIn(month, earlier),
          ),
          made: madeIn(month, own),
        }))
        .filter(({ month, made }) => made || isDue(month));
      if (earlier.length && !own.length && !sum(owed, 'required')) return [];
      return { ...doctor, visits: own.length, owed };
    });
  }
  function coverageOf(doctors) {
    const owed = doctors.flatMap(doctor => doctor.owed);
    const visited = count(doctors, 'visits');
    const complete = count(doctors, doctor =>
      doctor.owed.every(({ made, required }) => made >= required),
    );
    return {
      listed: doctors.length,
      visited,
      coveragePct: percent(visited, doctors.length),
      attainmentPct: percent(
        _.sumBy(owed, ({ made, required }) => Math.min(made, required)),
        sum(owed, 'required'),
      ),
      compliancePct: percent(complete, doctors.length),
    };
  }
  // A team has each territory as its last holder had it, and since its first one joined.
  function teamList() {
    const heldSince = id =>
      _.min(_.map(_.filter(reps, { territoryIds: [id] }), 'joinedOn'));
    const entries = reps.flatMap(rep =>
      rep.territoryIds.flatMap(id =>
        listOf({ ...rep, territoryIds: [id], joinedOn: heldSince(id) }),
      ),
    );
    const latest = entries.filter(
      ({ territoryId, lastDay }) =>
        !entries.some(
          other => other.territoryId === territoryId && other.lastDay > lastDay,
        ),
    );
    return entries.filter(({ id }) => _.some(latest, { id }));
  }
  const doctors = doctorsOf(
    asked ? teamList() : listOf(),
    calls,
    alone ? inheritedBy(reps[0]) : [],
  );

  const audits = _(
    linesOf(
      dated(facts.calls).filter(
        call => !visible || visible.includes(call.repId),
      ),
      'rcpa',
    ),
  )
    .filter(line => line.ownQty || line.competitorQty)
    .groupBy(line => [
      line.outletId,
      line.doctorId,
      line.ownProductId,
      line.date.slice(0, 7),
    ])
    .map(lines =>
      _.filter(lines, { id: _.sortBy(lines, 'time', 'id').at(-1).id }),
    )
    .map(lines => ({ ...lines[0], competitorQty: sum(lines, 'competitorQty') }))
    .value();

  const sales = monthly(facts.sales).filter(
    sale =>
      sale.source === 'upload' ||
      !_.some(facts.sales, {
        ..._.pick(sale, 'repId', 'kind', 'productId', 'month'),
        source: 'upload',
      }),
  );
  const measured = _.filter(sales, { kind: basis });
  const dueOf = ({ month, value }) =>
    value * _.meanBy(datesOfMonth(month), date => Number(date <= facts.today));
  const repProduct = row => `${row.repId},${row.productId}`;
  const eachRep = figures =>
    Object.fromEntries(reps.map(rep => [rep.id, figures(rep)]));

  const stock = [
    ...ofReps(facts.dispatches).map(line => ({
      ...line,
      sent: line.qty,
      gave: 0,
    })),
    ...linesOf(ofReps(facts.calls), 'samples').map(line => ({
      ...line,
      sent: 0,
      gave: line.qty,
    })),
  ].filter(line => line.date <= to);

  const detailing = [
    ...calls.flatMap(call =>
      call.productsDetailed.map((productId, index) => ({
        productId,
        place: index + 1,
        seconds: 0,
      })),
    ),
    ...linesOf(calls, 'detailViews').map(({ assetId, seconds }) => ({
      productId: _.find(facts.assets, { id: assetId }).productId,
      place: 0,
      seconds,
    })),
  ];

  return {
    'daily-activity': per(
      dated(ofReps(facts.dcrs)),
      day => `${day.repId},${day.date}`,
      ([day]) => {
        const made = callsOf(day.repId, day.date);
        return {
          state: day.state,
          doctorCalls: visitsTo(made, 'doctor').length,
          chemistCalls: visitsTo(made, 'chemist').length,
          stockistCalls: visitsTo(made, 'stockist', 'superStockist').length,
          notMet: count(made, { outcome: 'notMet' }),
          deviations: count(made, 'deviation'),
          orderValue: sum(linesOf(made, 'orders'), 'value'),
          km: day.km ?? 0,
        };
      },
    ),
    exceptions: _.keyBy(
      dated(ofReps(reckonExceptions(facts, managerOn))),
      ({ repId, date, kind }) => [repId, date, kind],
    ),
    'order-booking': per(linesOf(calls, 'orders'), 'productId', lines => ({
      qty: sum(lines, 'qty'),
      value: sum(lines, 'value'),
      sharePct: percent(sum(lines, 'value'), sum(calls, 'orderValue')),
    })),
    'prescription-audit': per(ofReps(audits), 'ownProductId', lines => {
      const [ownQty, competitorQty] = [
        sum(lines, 'ownQty'),
        sum(lines, 'competitorQty'),
      ];
      return {
        audits: lines.length,
        ownQty,
        competitorQty,
        sharePct: percent(ownQty, ownQty + competitorQty),
      };
    }),
    'speciality-coverage': per(
      doctors,
      doctor => doctor.speciality ?? 'Unspecified',
      list => _.pick(coverageOf(list), 'listed', 'visited', 'coveragePct'),
    ),
    'visit-frequency': per(doctors, 'visitClass', list => ({
      ..._.omit(coverageOf(list), 'visited'),
      visits: sum(list, 'visits'),
      unseen: count(list, { visits: 0 }),
    })),
    'rep-scorecard': eachRep(rep => {
      const made = callsOf(rep.id);
      const fieldDays = fieldDaysOf(rep.id);
      const doctorCalls = visitsTo(made, 'doctor').length;
      const withOrders = made.filter(call => call.orders.length);
      return {
        fieldDays,
        doctorCalls,
        callAverage: average(doctorCalls, fieldDays),
        ...coverageOf(doctorsOf(listOf(rep), made, inheritedBy(rep))),
        productivePct: percent(
          visitsTo(withOrders, ...TRADE).length,
          visitsTo(made, ...TRADE).length,
        ),
        jointDays: _.uniqBy(_.filter(made, 'jointWithManager'), 'date').length,
        orderValue: sum(made, 'orderValue'),
      };
    }),
    'sample-dispatch': _.pickBy(
      per(stock, repProduct, lines => ({
        dispatched: sum(dated(lines), 'sent'),
        given: sum(dated(lines), 'gave'),
        balance: sum(lines, 'sent') - sum(lines, 'gave'),
      })),
      figures => _.some(figures),
    ),
    'secondary-sales': per(sales, 'productId', lines => {
      const [bought, sold] = _.partition(lines, { kind: 'primary' });
      return {
        primaryQty: sum(bought, 'qty'),
        primaryValue: sum(bought, 'value'),
        secondaryQty: sum(sold, 'qty'),
        secondaryValue: sum(sold, 'value'),
      };
    }),
    'target-achievement': per(
      [...monthly(facts.targets), ...measured],
      repProduct,
      lines => {
        const [sold, set] = _.partition(lines, 'kind');
        return {
          targetQty: sum(set, 'qty'),
          targetValue: sum(set, 'value'),
          achievedQty: sum(sold, 'qty'),
          achievedValue: sum(sold, 'value'),
          achievementPct: percent(sum(sold, 'value'), sum(set, 'value')),
          duePct: sum(set, 'value')
            ? _.round((100 * _.sumBy(set, dueOf)) / sum(set, 'value'), 1)
            : null,
        };
      },
    ),
    'reporting-status': eachRep(rep => {
      const days = dateRange(from, to).map(date =>
        dayStatus(
          date,
          {
            ...calendarOf(rep),
            dcr: dcrOf(rep.id, date),
            callCount: callsOf(rep.id, date).length,
          },
          facts.today,
        ),
      );
      const { closed = 0, late = 0, missed = 0, leave = 0 } = _.countBy(days);
      return {
        days,
        closed,
        late,
        missed,
        leave,
        onTimePct: percent(closed, closed + late + missed),
      };
    }),
    'days-worked': eachRep(rep => ({
      fieldDays: fieldDaysOf(rep.id),
      toApprove: count(
        dateRange(from, to),
        date => revisionOf(rep.id, date)?.state === 'submitted',
      ),
    })),
    // A rep with nothing planned and no call has no row.
    'plan-adherence': _.pickBy(
      eachRep(rep => {
        const planned = dateRange(from, to).filter(
          date =>
            plannedDay(date, calendarOf(rep))?.workType === 'field' &&
            (!(date >= rep.owesUntil) || callsOf(rep.id, date).length),
        );
        const due = dated(_.filter(facts.dcrs, { repId: rep.id }))
          .filter(
            ({ date }) =>
              planned.includes(date) || callsOf(rep.id, date).length,
          )
          .flatMap(({ date, plannedOutletIds }) =>
            plannedOutletIds.map(outletId => ({ date, outletId })),
          );
        return {
          plannedDays: planned.length,
          keptDays: count(planned, date =>
            _.some(callsOf(rep.id, date), { deviation: false }),
          ),
          plannedCalls: due.length,
          plannedMet: count(due, call =>
            _.some(callsOf(rep.id), { ...call, outcome: 'met' }),
          ),
          deviations: count(callsOf(rep.id), 'deviation'),
        };
      }),
      ({ plannedDays }, repId) => plannedDays || callsOf(repId).length,
    ),
    'product-detailing': per(detailing, 'productId', lines => ({
      detailed: count(lines, 'place'),
      first: count(lines, { place: 1 }),
      averagePosition: average(sum(lines, 'place'), count(lines, 'place')),
      seconds: sum(lines, 'seconds'),
    })),
    'call-register': per(calls, 'id', ([call]) => ({
      ..._.pick(call, 'repId', 'date', 'deviation', 'jointWithManager'),
      outlet: call.outletName,
      outletCode: _.find(outlets, { id: call.outletId }).code,
      stockist: _.find(outlets, { id: call.stockistId })?.name ?? null,
      met: Number(call.outcome === 'met'),
      sampleQty: sum(call.samples, 'qty'),
      orderQty: sum(call.orders, 'qty'),
      value: sum(call.orders, 'value'),
    })),
    'sample-register': per(
      linesOf(_.filter(calls, { outletType: 'doctor' }), 'samples'),
      line => `${line.outletId},${line.productId}`,
      lines => {
        const product = _.find(facts.products, { id: lines[0].productId });
        return {
          times: lines.length,
          qty: sum(lines, 'qty'),
          value: sumMoney(
            lines.map(({ qty, time }) => qty * priceAt(product, time)),
          ),
          lastGiven: _.max(_.map(lines, 'date')),
        };
      },
    ),
    'visit-register': per(doctors, 'id', ([doctor]) => {
      const dates = _.map(
        visitsTo(_.filter(calls, { outletId: doctor.id }), 'doctor'),
        'date',
      ).sort();
      const daysIn = month =>
        dates
          .filter(date => date.startsWith(month))
          .map(date => Number(date.slice(8)))
          .join(', ') || null;
      return {
        visits: doctor.visits,
        required: sum(doctor.owed, 'required'),
        ...Object.fromEntries(
          months.map(month => [`days${month.replace('-', '')}`, daysIn(month)]),
        ),
      };
    }),
    expenses: per(
      monthly(facts.expenses),
      line => `${line.repId},${line.month}`,
      lines => ({
        allowance: sum(_.filter(lines, { kind: 'DA' }), 'amount'),
        travel: sum(_.filter(lines, { kind: 'travel' }), 'amount'),
        other: sum(_.filter(lines, { kind: 'other' }), 'amount'),
        total: sum(lines, 'amount'),
        state:
          _.find(facts.statements, _.pick(lines[0], 'repId', 'month'))?.state ??
          'draft',
      }),
    ),
  };
}
