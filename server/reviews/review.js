// A month of a rep or a team on one page. Every figure is that of a report, so the two always agree.
import dropRightWhile from 'lodash/dropRightWhile.js';
import pickBy from 'lodash/pickBy.js';
import range from 'lodash/range.js';
import {
  addMonths,
  monthEnd,
  monthOf,
  monthStart,
} from '../../domain/dates/dates.js';
import { invalid } from '../errors.js';
import { productLabeller } from '../products/products.js';
import { reportReader } from '../reports/overview.js';
import { openScope } from '../reports/scope.js';
import {
  perRep,
  ratiosOf,
  readMembers,
  readProducts,
  readTotals,
} from './figures.js';
import { readSubject } from './subject.js';

const MONTHS_BEFORE = 6;
// The longest lists with which a review still fits on two sheets.
const SHOWN = { doctors: 20, products: 25, exceptions: 8 };

const firstOf = ({ rows }, most) => ({
  rows: rows.slice(0, most),
  count: rows.length,
});

const wholeOf = month => ({ from: monthStart(month), to: monthEnd(month) });

// A rep is set beside their team, and a team beside all that the reader may see. A rep who has since
// come from a team that the reader may not see is set beside the reader's.
async function readPeers(reportsOf, user, subject, { teamId, from, to }) {
  const isOwnTeam = user.role === 'manager' && teamId === user.id;
  if (!subject.isRep && (!teamId || isOwnTeam)) return null;
  const { figures } = await readTotals(
    reportsOf({ from, to, teamId: subject.managerId }),
  );
  const { reps } = figures;
  if (subject.isRep)
    return reps > 1 ? { label: 'Team', reps, figures: perRep(figures) } : null;
  const label = user.role === 'admin' ? 'Company' : 'All teams';
  return { label, reps, figures: ratiosOf(figures) };
}

const isBlank = ({ fieldDays, expenses, achievedValue }) =>
  !fieldDays && !expenses && achievedValue === null;

// The latest first. They take turns, so that a review leaves connections for others.
async function readMonthsBefore(reportsOf, month, filters) {
  const months = [];
  for (const back of range(1, MONTHS_BEFORE + 1)) {
    const past = addMonths(month, -back);
    const { figures } = await readTotals(
      reportsOf({ ...filters, ...wholeOf(past) }),
    );
    months.push({ month: past, ...figures });
  }
  return dropRightWhile(months, isBlank);
}

export async function readReview(read, user, query) {
  const { repId, teamId } = query;
  const month = query.month ?? monthOf(user.today);
  if (month > monthOf(user.today)) throw invalid('This month has not begun');
  const period = wholeOf(month);
  if (period.to > user.today) period.to = user.today;
  const filters = pickBy({ ...period, repId, teamId });

  const run = reportReader(read);
  const reportsOf = chosen => (name, by, more) =>
    run(name, by, { ...chosen, ...more });
  const report = reportsOf(filters);

  const { subject, scope, labelOf } = await read(async tx => ({
    subject: await readSubject(tx, user, filters),
    scope: await openScope(tx, user, period),
    labelOf: await productLabeller(tx),
  }));
  const [totals, products, plan, missed, exceptions] = await Promise.all([
    readTotals(report),
    readProducts(report, labelOf),
    report('plan-adherence', 'rep'),
    report('visit-frequency', 'doctor', {
      visitClass: 'A',
      standing: 'unseen',
    }),
    report('exceptions', 'exception'),
  ]);
  const [members, peers, months] = await Promise.all([
    repId ? null : readMembers(report),
    readPeers(reportsOf, user, subject, filters),
    readMonthsBefore(reportsOf, month, filters),
  ]);
  return {
    month,
    ...period,
    filters,
    subject,
    gonePct: scope.gonePct,
    callNorm: scope.callNorm,
    ...totals,
    reporting: { ...totals.reporting, adherencePct: plan.totals.adherencePct },
    peers,
    months,
    members,
    missedDoctors: firstOf(missed, SHOWN.doctors),
    products: { ...firstOf(products, SHOWN.products), totals: products.totals },
    exceptions: firstOf(exceptions, SHOWN.exceptions),
  };
}
