// What it takes, for the company or any part of it. A rep's phone applies the same formulas to its own rows.
import {
  addMonths,
  monthEnd,
  monthOf,
  monthStart,
  yearStartOf,
} from '../../domain/dates/dates.js';
import { outlookOf } from '../../domain/sales/outlook.js';
import { readSettings } from '../company/company.js';
import { sql } from '../db/sql.js';
import { reportReader } from './overview.js';

export async function readOutlook(
  read,
  { today },
  { month: asked, ...filters },
) {
  const month = asked ?? monthOf(today);
  const [{ yearStartMonth, weeklyOff }, holidays] = await read(tx =>
    Promise.all([
      readSettings(tx),
      tx.rows(
        sql`select date from holidays where not deleted and date >= ${today}`,
      ),
    ]),
  );
  const report = reportReader(read, filters);
  const between = (from, to) =>
    report('target-achievement', 'month', {
      from: monthStart(from),
      to: monthEnd(to),
    });
  const first = yearStartOf(month, yearStartMonth);
  const years = await Promise.all([
    between(addMonths(first, -12), addMonths(month, -12)),
    between(first, addMonths(first, 11)),
  ]);
  const totals = years
    .flatMap(({ rows }) => rows)
    .map(row => ({ ...row, hasSales: row.salesEntries > 0 }));
  return outlookOf(totals, {
    month,
    today,
    yearStartMonth,
    calendar: { holidays, weeklyOff },
  });
}
