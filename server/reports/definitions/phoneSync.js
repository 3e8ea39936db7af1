import { sql } from '../../db/sql.js';
import { count, quietIn } from '../measures.js';
import { ACTIVE_REPS } from '../people.js';

export const SILENT_HOURS = 48;

export default {
  name: 'phone-sync',
  title: 'Phone sync',
  section: 'Operations',
  summary: 'When each rep’s phone last reached the server',
  definition: `As of now. A phone is silent when it has not synced for ${SILENT_HOURS} hours, so its rep’s latest work may be missing from every report.`,
  whenEmpty: 'Reps appear here once an admin has created them.',
  undated: true,
  groupings: ['rep', 'team'],
  drill: ['rep'],
  continuesIn: () => ({ name: 'reporting-status', by: 'repDay' }),
  facts: scope => sql`
    select *, 1 - silent as recent, 1 as reps from (
      select rep_id, max(last_sync_at) as synced_at,
        (coalesce(max(last_sync_at), joined_on) < app_now() - make_interval(hours => ${SILENT_HOURS}))::int as silent
      from (${ACTIVE_REPS}) reps left join devices using (rep_id)
      where ${scope.ofHolders(sql`rep_id`)}
      group by rep_id, joined_on
    ) phones`,
  details: {
    rep: [
      {
        key: 'lastSyncAt',
        label: 'Last sync',
        type: 'instant',
        expression: sql`iso(min(synced_at))`,
      },
      {
        key: 'phone',
        label: 'Phone',
        type: 'state',
        expression: sql`case when min(synced_at) is null then 'never' when min(silent) = 1 then 'silent' else 'recent' end`,
      },
    ],
  },
  measures: [
    count('reps', 'Reps'),
    count('recent', 'In touch'),
    count('silent', 'Silent'),
  ].map(figure => quietIn('rep', figure)),
  rankedBy: 'silent',
  headline: ['silent', 'recent', 'reps'],
  chart: () => ({ value: 'silent', tone: 'danger' }),
  mix: {
    title: 'Phones',
    parts: [
      { key: 'recent', tone: 'success' },
      { key: 'silent', tone: 'danger' },
    ],
  },
};
