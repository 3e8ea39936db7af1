import { monthEnd, monthStart } from '../../../domain/dates/dates.js';
import { identifier, join, sql } from '../../db/sql.js';
import { detail, DOCTOR_CODE } from '../details.js';
import { ON_LISTED_DOCTORS, visitsIn } from '../facts/doctors.js';
import { count, quiet } from '../measures.js';
import { monthName } from '../words.js';

const keyOf = month => `days${month.replace('-', '')}`;

const daysIn = month => sql`
  string_agg(extract(day from date)::text, ', ' order by date)
    filter (where date between ${monthStart(month)} and ${monthEnd(month)}) as ${identifier(keyOf(month))}`;

const monthColumn = month =>
  detail(keyOf(month), monthName(month), identifier(keyOf(month)));

export default {
  name: 'visit-register',
  title: 'Doctor visit register',
  section: 'Registers',
  summary: 'The dates on which each doctor was met, month by month',
  definition:
    'Every doctor listed or met in the period. Each month has the days on which they were met; a day appears twice if two reps met them on it.',
  whenEmpty: ON_LISTED_DOCTORS.whenEmpty,
  monthly: 'Visits required',
  opensOnMonths: 6,
  groupings: ['doctor'],
  drill: [],
  endsAt: 'doctor',
  facts: scope => sql`
    select * from (${ON_LISTED_DOCTORS.facts(scope)}) doctors left join (
      select outlet_id as doctor_id, ${join(scope.months.map(daysIn))}
      from (${visitsIn(scope)}) visits group by outlet_id
    ) days using (doctor_id)`,
  oneFactPer: () => 'doctor',
  details: {
    doctor: scope => [
      DOCTOR_CODE,
      ...ON_LISTED_DOCTORS.details.doctor.filter(
        ({ key }) => key !== 'standing',
      ),
      ...scope.months.map(monthColumn),
    ],
  },
  measures: [
    count('visits', 'Visits made'),
    count('required', 'Visits required'),
    quiet(count('listed', 'Listed')),
    quiet(count('unseen', 'Not visited')),
  ],
  headline: ['listed', 'unseen', 'visits', 'required'],
};
