import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import * as z from 'zod';
import { MONTHS_IN } from '../../domain/dates/periods.js';
import * as field from '../../domain/values/fields.js';
import { sendExport } from '../exports/download.js';
import { findReport, REPORTS } from './catalogue.js';
import { readExport } from './export.js';
import { filterSchema, periodOf } from './filters.js';
import { readOutlook } from './outlook.js';
import { readPeriod, readToday } from './overview.js';
import { defaultSort } from './queries/sorting.js';
import { runReport } from './run.js';
import { openScope } from './scope.js';
import { createView } from './view.js';

const roles = ['manager', 'admin'];
const READ_ONLY = { readOnly: true };
const MOST_ROWS = 10_000;

const reportQuery = filterSchema.extend({
  by: field.optional(field.name('Grouping')),
  sort: field.optional(field.name('Sort')),
  descending: field.optional(field.oneOf('Descending', ['true', 'false'])),
  limit: field.typed(field.whole('Limit', 0, MOST_ROWS).default(1000)),
  offset: field.typed(field.whole('Offset', 0, 1e9).default(0)),
  format: field.oneOf('Format', ['json', 'csv', 'xlsx']).default('json'),
});

async function answerReport({ params, query, reply, transact }) {
  const report = findReport(params.name);
  const {
    by,
    sort: key,
    descending,
    limit,
    offset,
    format,
    ...filters
  } = query;
  const asked = report.undated ? omit(filters, 'from', 'to') : filters;
  const read = work => transact(work, READ_ONLY);
  const result = await read(async (tx, user) => {
    const view = createView(
      report,
      await openScope(tx, user, asked),
      by ?? undefined,
    );
    await report.check?.(tx, view.scope);
    const sort = key
      ? { key, descending: descending === 'true' }
      : defaultSort(view);
    return format === 'json'
      ? runReport(tx, view, { sort, limit, offset })
      : readExport(tx, view, { sort, format, reply, read });
  });
  return format === 'json' ? result : sendExport(reply, result);
}

export default [
  {
    method: 'GET',
    url: '/admin/reports',
    summary: 'The reports that can be run',
    roles,
    handler: () =>
      REPORTS.map(report =>
        pick(
          report,
          'name',
          'title',
          'section',
          'summary',
          'groupings',
          'opensOnMonths',
        ),
      ),
  },
  {
    method: 'GET',
    url: '/admin/reports/:name',
    summary: 'Run a report. A manager gets their own team',
    roles,
    manual: true,
    params: z.object({ name: z.string() }),
    query: reportQuery,
    handler: answerReport,
  },
  {
    method: 'GET',
    url: '/admin/overview/today',
    summary: 'Who has reported today and yesterday, and what needs attention',
    roles,
    manual: true,
    query: filterSchema.pick({ teamId: true }),
    handler: ({ user, transact, query }) =>
      readToday(work => transact(work, READ_ONLY), user, query),
  },
  {
    method: 'GET',
    url: '/admin/overview/outlook',
    summary: 'What it takes to meet the month’s and the year’s targets',
    roles,
    manual: true,
    query: filterSchema
      .omit({ from: true, to: true })
      .extend({ month: field.optional(field.month()) }),
    handler: ({ user, transact, query }) =>
      readOutlook(work => transact(work, READ_ONLY), user, query),
  },
  {
    method: 'GET',
    url: '/admin/overview/period',
    summary: 'A period’s main figures, their trends and the previous period’s',
    roles,
    manual: true,
    query: filterSchema
      .pick({ from: true, to: true, teamId: true, basis: true })
      .extend({
        span: field.optional(field.oneOf('Span', Object.keys(MONTHS_IN))),
      }),
    handler: ({ user, transact, query }) =>
      readPeriod(
        work => transact(work, READ_ONLY),
        periodOf(query, user.today),
        query,
      ),
  },
];
