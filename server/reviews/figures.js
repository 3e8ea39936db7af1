// The figures that a review compares, put together from the reports' own. `report(name, by)` runs one.
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import { average } from '../../domain/values/money.js';

const WORK = [
  'fieldDays',
  'doctorCalls',
  'callAverage',
  'productivePct',
  'jointDays',
  'orderValue',
];
const COVERAGE = [
  'listed',
  'unseen',
  'required',
  'attained',
  'coveragePct',
  'attainmentPct',
];
const SUMS = [
  'fieldDays',
  'jointDays',
  'orderValue',
  'achievedValue',
  'expenses',
];
const RATIOS = [
  'callAverage',
  'coveragePct',
  'attainmentPct',
  'productivePct',
  'achievementPct',
  'onTimePct',
];

// Sales that were never entered are unknown, rather than 0.
const salesOf = sales => ({
  targetValue: sales?.targetValue ?? 0,
  achievedValue: sales?.salesEntries ? sales.achievedValue : null,
  achievementPct: sales?.salesEntries ? sales.achievementPct : null,
});

const SOURCES = [
  'rep-scorecard',
  'target-achievement',
  'expenses',
  'reporting-status',
];
const combine = ([work, sales, pay, days]) => ({
  ...pick(work, WORK, COVERAGE),
  ...salesOf(sales),
  expenses: pay?.total ?? 0,
  onTimePct: days?.onTimePct ?? null,
});

// For each id in any of the `results`, its row in each of them, or undefined.
function sideBySide(results, idOf) {
  const indexes = results.map(({ rows }) => keyBy(rows, idOf));
  return Object.keys(Object.assign({}, ...indexes)).map(id =>
    indexes.map(index => index[id]),
  );
}

const runAll = (report, names, by) =>
  Promise.all(names.map(name => report(name, by)));

// Coverage is taken by class, as on Home, where a doctor whom two reps share counts once.
export async function readTotals(report) {
  const [results, doctors] = await Promise.all([
    runAll(report, SOURCES, 'rep'),
    report('visit-frequency', 'class'),
  ]);
  const [work, , pay, days] = results;
  return {
    figures: {
      reps: work.rows.length,
      ...combine(results.map(result => result.totals)),
      ...pick(doctors.totals, COVERAGE),
    },
    classes: doctors.rows,
    expenses: pay.totals,
    reporting: days.totals,
  };
}

export const ratiosOf = figures => pick(figures, RATIOS);
export const perRep = figures => ({
  ...ratiosOf(figures),
  ...mapValues(pick(figures, SUMS), sum => sum && average(sum, figures.reps)),
});

export async function readMembers(report) {
  const results = await runAll(report, ['exceptions', ...SOURCES], 'hierarchy');
  const members = sideBySide(results, row => [
    row.personId ?? row.vacantId,
    row.teamId,
  ]).map(rows => {
    const [flags, ...sources] = rows;
    const { person, personId, teamId, vacantId } = rows.find(Boolean);
    const alone = vacantId ? { vacantId } : { repId: personId };
    return {
      name: teamId && personId ? `${person}’s team` : person,
      filters: teamId ? { teamId } : alone,
      ...combine(sources),
      exceptions: flags?.exceptions ?? 0,
    };
  });
  // One team alone, such as the sales head's, would only repeat the totals.
  const teamId = members.length === 1 && members[0].filters.teamId;
  if (teamId)
    return readMembers((name, by, more) =>
      report(name, by, { teamId, ...more }),
    );
  // A team's row has the coverage of the review that it opens.
  for (const member of members.filter(({ filters }) => filters.teamId)) {
    const { totals } = await report('visit-frequency', 'class', member.filters);
    Object.assign(member, pick(totals, COVERAGE));
  }
  return orderBy(
    members,
    [member => member.attainmentPct ?? -1, 'name'],
    'desc',
  );
}

const productFigures = ([sales, orders, samples]) => ({
  ...salesOf(sales),
  orderValue: orders?.value ?? 0,
  given: samples?.given ?? 0,
  balance: samples?.balance ?? 0,
});

export async function readProducts(report, labelOf) {
  const results = await runAll(
    report,
    ['target-achievement', 'order-booking', 'sample-dispatch'],
    'product',
  );
  const products = sideBySide(results, 'productId').map(rows => {
    const { productId } = rows.find(Boolean);
    return { productId, product: labelOf(productId), ...productFigures(rows) };
  });
  return {
    rows: orderBy(
      products,
      ['targetValue', row => row.achievedValue ?? 0, 'orderValue', 'product'],
      ['desc', 'desc', 'desc'],
    ),
    totals: productFigures(results.map(result => result.totals)),
  };
}
