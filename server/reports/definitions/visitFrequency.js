import { ON_LISTED_DOCTORS } from '../facts/doctors.js';
import { count, monthProgress, ratio, quiet, quietIn } from '../measures.js';

export default {
  name: 'visit-frequency',
  title: 'Visit frequency',
  section: 'Doctors',
  summary: 'Visits against each class’s norm, and the doctors missed',
  definition:
    'Attainment is visits made ÷ visits required, with no doctor counting for more than their norm in a month. Compliance is doctors who got all their visits ÷ doctors listed. Each month that the period touches counts whole. A rep who takes a territory over owes what was left of that month’s visits.',
  monthly: 'Visits required',
  groupings: ['class', 'territory', 'rep', 'team', 'speciality', 'doctor'],
  ...ON_LISTED_DOCTORS,
  measures: [
    quietIn('doctor', count('listed', 'Listed')),
    quietIn('doctor', count('unseen', 'Not visited')),
    quietIn('doctor', count('short', 'Short of norm')),
    quietIn('doctor', count('complete', 'At norm')),
    count('required', 'Visits required'),
    count('visits', 'Visits made'),
    quiet(count('attained', 'Visits counted')),
    quiet(monthProgress('coveragePct', 'Coverage', 'visited', 'listed')),
    monthProgress('attainmentPct', 'Attainment', 'attained', 'required'),
    quietIn(
      'doctor',
      ratio('compliancePct', 'Compliance', 'compliant', 'listed'),
    ),
  ],
  rankedBy: 'required',
  headline: ['attainmentPct', 'compliancePct', 'coveragePct', 'unseen'],
  chart: () => ({
    value: 'attained',
    goal: 'required',
    paced: true,
    rankedBy: 'required',
  }),
  mix: {
    title: 'Listed doctors',
    parts: [
      { key: 'complete', tone: 'success' },
      { key: 'short', tone: 'warning' },
      { key: 'unseen', tone: 'danger' },
    ],
  },
  shortcuts: [
    { label: 'Missed doctors', params: { by: 'doctor', standing: 'unseen' } },
    { label: 'Short of norm', params: { by: 'doctor', standing: 'short' } },
  ],
};
