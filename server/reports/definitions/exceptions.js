import snakeCase from 'lodash/snakeCase.js';
import {
  EXCEPTION_KINDS,
  EXCEPTION_LABELS,
} from '../../../domain/company/exceptions.js';
import { identifier, join, sql } from '../../db/sql.js';
import { exceptionFacts } from '../facts/exceptions/index.js';
import { count, only, quiet, quietIn } from '../measures.js';

const COUNTS_BY_KIND = EXCEPTION_KINDS.map(
  kind => sql`(kind = ${kind})::int as ${identifier(snakeCase(kind))}`,
);

const tally = (key, label) => quietIn('exception', count(key, label));

export default {
  name: 'exceptions',
  title: 'Exceptions',
  section: 'Field work',
  summary: 'Days worth a second look: late write-ups, high km and repeats',
  definition:
    'These are things to look at, not findings: an evening write-up or a long detour is often honest. They come from what reps entered and when, with no location tracking. Each kind counts once for a rep and day, and an admin sets the limits in Settings.',
  whenEmpty: 'Nothing stands out in this period.',
  groupings: ['exception', 'rep', 'kind', 'team', 'month'],
  drill: ['exception'],
  facts: scope => sql`
    select *, to_char(date::timestamp, 'YYYY-MM') as month, 1 as exceptions, ${join(COUNTS_BY_KIND)}
    from (${exceptionFacts(scope)}) exceptions`,
  details: {
    exception: [
      {
        key: 'detail',
        label: 'What was seen',
        type: 'text',
        long: true,
        expression: sql`min(detail)`,
      },
    ],
  },
  measures: [
    tally('exceptions', 'Things to look at'),
    only(
      scope => scope.by !== 'kind',
      ...EXCEPTION_KINDS.map(kind => tally(kind, EXCEPTION_LABELS[kind])),
    ),
    quiet(count('extraKm', 'Km over suggested')),
  ],
  rankedBy: 'exceptions',
  headline: ['exceptions', 'batchEntry', 'excessKm', 'extraKm'],
  chart: ({ by }) => ({
    value: 'exceptions',
    tone: 'warning',
    axis: by === 'exception' ? 'rep' : undefined,
  }),
};
