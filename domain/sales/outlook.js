// What it takes to meet the month's and the year's targets, where they are heading, and growth over last year.
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import {
  addMonths,
  dateRange,
  monthEnd,
  monthOf,
  monthRange,
  yearStartOf,
} from '../dates/dates.js';
import { companyRestOn } from '../plans/plans.js';
import {
  average,
  fromMinor,
  percent,
  sumMoney,
  toMinor,
} from '../values/money.js';
import { gapOf, shareGone } from './sales.js';

const NOTHING = { targetValue: 0, achievedValue: 0, hasSales: false };
const rounded = amount => fromMinor(toMinor(amount));
const total = (months, key) => sumMoney(months.map(month => month[key]));

// The targets still to come are met at the rate of those so far. Sales in a month with no target set no pace.
function projectionOf(months) {
  const paced = months.filter(({ targetValue }) => targetValue);
  const due = sumBy(paced, ({ targetValue, gone }) => targetValue * gone);
  if (!paced.some(({ hasSales }) => hasSales)) return null;
  const toCome = total(paced, 'targetValue') - due;
  return rounded(
    total(months, 'achievedValue') +
      (toCome * total(paced, 'achievedValue')) / due,
  );
}

// Only months with sales in both years are compared, or a company's first year would look like a boom.
function growthOf(months) {
  const compared = months.filter(
    ({ hasSales, lastYear }) => hasSales && lastYear.hasSales,
  );
  const before = rounded(
    sumBy(compared, ({ lastYear, gone }) => lastYear.achievedValue * gone),
  );
  return {
    comparedMonths: compared.length,
    lastYearValue: compared.length ? before : null,
    growthPct:
      before > 0
        ? percent(total(compared, 'achievedValue') - before, before)
        : null,
  };
}

function spanOf(months, { today, calendar, isCurrent }) {
  const [from, to] = [months[0].month, months.at(-1).month];
  const targetValue = total(months, 'targetValue');
  const achievedValue = total(months, 'achievedValue');
  const remainingValue = gapOf(targetValue, achievedValue);
  const daysLeft = isCurrent
    ? dateRange(today, monthEnd(to)).filter(
        date => !companyRestOn(date, calendar),
      ).length
    : null;
  const projectedValue = isCurrent ? projectionOf(months) : null;
  return {
    from,
    to,
    targetValue,
    achievedValue,
    remainingValue,
    daysLeft,
    perDay: targetValue ? average(remainingValue, daysLeft) : null,
    projectedValue,
    projectedPct:
      projectedValue === null ? null : percent(projectedValue, targetValue),
    ...growthOf(months),
  };
}

// `totals` are {month, targetValue, achievedValue, hasSales}, for the year of `month` and the one before.
// Only the current month looks ahead: for any other, the year stops at that month.
export function outlookOf(totals, { month, today, yearStartMonth, calendar }) {
  const byMonth = keyBy(totals, 'month');
  const isCurrent = month === monthOf(today);
  const first = yearStartOf(month, yearStartMonth);
  const year = monthRange(first, isCurrent ? addMonths(first, 11) : month);
  function describe(each) {
    const gone = shareGone(each, today);
    const own = byMonth[each] ?? NOTHING;
    return {
      ...(gone ? own : { ...NOTHING, targetValue: own.targetValue }),
      month: each,
      gone,
      lastYear: byMonth[addMonths(each, -12)] ?? NOTHING,
    };
  }
  const span = months =>
    spanOf(months.map(describe), { today, calendar, isCurrent });
  return { month: span([month]), year: span(year) };
}
