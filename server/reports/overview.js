// The home of managers and admins. Its figures are those of the reports that they open.
// `read(work)` runs each part in a transaction of its own, so that the parts run side by side.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import {
  addDays,
  addMonths,
  dateRange,
  monthOf,
  monthStart,
} from '../../domain/dates/dates.js';
import { fromMinor, percent, toMinor } from '../../domain/values/money.js';
import { previousPeriod } from '../../domain/dates/periods.js';
import { readSettings } from '../company/company.js';
import { sql } from '../db/sql.js';
import { countFinalExpenses } from '../finalExpenses/finalExpenses.js';
import { findReport } from './catalogue.js';
import { progressByDay } from './facts/doctors.js';
import { readFigures } from './run.js';
import { openScope } from './scope.js';
import { createView } from './view.js';

const NAMES_SHOWN = 6;
const MISSED_DAYS_BACK = 30;
const EXCEPTION_DAYS_BACK = 7;
const SALES_MONTHS = 6;

export const reportReader = (read, team) => (name, by, filters) =>
  read(async (tx, user) =>
    readFigures(
      tx,
      createView(
        findReport(name),
        await openScope(tx, user, { ...filters, ...team }),
        by,
      ),
    ),
  );

function stageOf({ status, calls }) {
  if (status === 'closed' || status === 'late') return 'closed';
  if (status !== 'open' && status !== 'unlocked') return 'away';
  return calls ? 'working' : 'silent';
}

function describeReporting(date, rows) {
  const {
    closed = [],
    working = [],
    silent = [],
    away = [],
  } = groupBy(
    rows.filter(row => row.date === date),
    stageOf,
  );
  return {
    date,
    closed: closed.length,
    working: working.length,
    silent: silent.length,
    away: away.length,
    silentReps: silent
      .slice(0, NAMES_SHOWN)
      .map(row => pick(row, 'repId', 'rep')),
  };
}

const TO_APPROVE = sql`state = 'submitted' and rep_id <> my_id()`;
const WAITING = sql`select
  (select count(*) from tour_plans where ${TO_APPROVE} and not deleted)
    + (select count(*) from day_revisions where ${TO_APPROVE} and not deleted)
    + (select count(*) from leaves where ${TO_APPROVE} and not deleted)
    + (select count(*) from statements where ${TO_APPROVE}) as approvals,
  (select count(*) from unlock_requests where state = 'requested') as unlocks,
  (select count(*) from unsent_work where state = 'waiting') as unsent_work`;

export async function readToday(read, { today }, team) {
  const report = reportReader(read, team);
  const yesterday = addDays(today, -1);
  const missedFrom = addDays(today, -MISSED_DAYS_BACK);
  const exceptionsFrom = addDays(today, -EXCEPTION_DAYS_BACK);
  const [days, missed, flagged, classA, phones, requests, owed] =
    await Promise.all([
      report('reporting-status', 'repDay', { from: yesterday, to: today }),
      report('reporting-status', 'day', { from: missedFrom, to: today }),
      report('exceptions', 'kind', { from: exceptionsFrom, to: today }),
      report('visit-frequency', 'class', { visitClass: 'A' }),
      report('phone-sync', 'team', {}),
      read(tx => tx.row(WAITING)),
      read(countFinalExpenses),
    ]);
  return {
    reps: phones.totals.reps,
    days: [today, yesterday].map(date => describeReporting(date, days.rows)),
    attention: {
      missedDays: missed.totals.missed,
      missedFrom,
      exceptions: flagged.totals.exceptions,
      exceptionsFrom,
      unseenClassA: classA.totals.unseen,
      silentPhones: phones.totals.silent,
      ...requests,
      ...owed,
    },
  };
}

// Where no sales were entered there is no achievement to rank or compare, rather than 0%.
const achievementOf = sales =>
  sales?.salesEntries ? sales.achievementPct : null;

function figuresOf(report, period) {
  return Promise.all([
    report('daily-activity', 'day', period),
    report('visit-frequency', 'class', period),
    report('target-achievement', 'rep', period),
  ]).then(([activity, doctors, sales]) => ({
    activity,
    sales,
    figures: {
      ...period,
      ...pick(
        activity.totals,
        'doctorCalls',
        'fieldDays',
        'callAverage',
        'orderValue',
      ),
      ...pick(
        doctors.totals,
        'listed',
        'unseen',
        'required',
        'attained',
        'coveragePct',
        'attainmentPct',
      ),
      ...pick(sales.totals, 'targetValue', 'achievedValue', 'salesEntries'),
      achievementPct: achievementOf(sales.totals),
    },
  }));
}

// Coverage, attainment and orders run up through the period.
function trendOf({ figures, activity }, progress) {
  const [workOn, progressOn] = [activity.rows, progress].map(rows =>
    keyBy(rows, 'date'),
  );
  const soFar = { visited: 0, attained: 0, orders: 0 };
  return dateRange(figures.from, figures.to).map(date => {
    const {
      doctorCalls = 0,
      chemistCalls = 0,
      callAverage = null,
      orderValue = 0,
    } = workOn[date] ?? {};
    soFar.visited += progressOn[date]?.visited ?? 0;
    soFar.attained += progressOn[date]?.attained ?? 0;
    soFar.orders += toMinor(orderValue);
    return {
      date,
      doctorCalls,
      chemistCalls,
      callAverage,
      coveragePct: percent(soFar.visited, figures.listed),
      attainmentPct: percent(soFar.attained, figures.required),
      orderValue: fromMinor(soFar.orders),
    };
  });
}

export async function readPeriod(read, period, { teamId, span, basis }) {
  const report = reportReader(read, { teamId, basis });
  const salesFrom = monthStart(addMonths(monthOf(period.to), 1 - SALES_MONTHS));
  const [current, previous, scorecard, salesMonths, { progress, callNorm }] =
    await Promise.all([
      figuresOf(report, period),
      read(readSettings).then(({ yearStartMonth }) =>
        figuresOf(report, previousPeriod(period, { span, yearStartMonth })),
      ),
      report('rep-scorecard', 'rep', period),
      report('target-achievement', 'month', { from: salesFrom, to: period.to }),
      read(async (tx, user) => {
        const scope = await openScope(tx, user, { ...period, teamId });
        return {
          callNorm: scope.callNorm,
          progress: await tx.rows(progressByDay(scope)),
        };
      }),
    ]);
  const salesOf = keyBy(current.sales.rows, 'repId');
  return {
    current: { ...current.figures, callNorm },
    previous: previous.figures,
    days: trendOf(current, progress),
    months: salesMonths.rows.map(row => ({
      ...pick(row, 'month', 'targetValue', 'achievedValue'),
      achievementPct: achievementOf(row),
    })),
    reps: scorecard.rows.map(row => ({
      ...pick(
        row,
        'repId',
        'rep',
        'callAverage',
        'coveragePct',
        'attainmentPct',
        'orderValue',
      ),
      targetValue: salesOf[row.repId]?.targetValue ?? 0,
      achievementPct: achievementOf(salesOf[row.repId]),
      duePct: salesOf[row.repId]?.duePct ?? null,
    })),
  };
}
