import { ON_LISTED_DOCTORS } from '../facts/doctors.js';
import { count, monthProgress, quietIn } from '../measures.js';

export default {
  name: 'speciality-coverage',
  title: 'Speciality-wise coverage',
  section: 'Doctors',
  summary: 'Doctors visited against doctors listed, by speciality',
  definition:
    'Coverage is doctors met ÷ doctors listed. Listed are those on the list at any time in the period or met in it, with the speciality and territory they had at its end. By rep or team, a doctor in a shared territory is on each rep’s list.',
  groupings: ['speciality', 'territory', 'rep', 'team', 'class', 'doctor'],
  ...ON_LISTED_DOCTORS,
  measures: [
    quietIn('doctor', count('listed', 'Listed')),
    quietIn('doctor', count('visited', 'Visited')),
    quietIn('doctor', count('unseen', 'Not visited')),
    count('visits', 'Visits'),
    quietIn(
      'doctor',
      monthProgress('coveragePct', 'Coverage', 'visited', 'listed'),
    ),
  ],
  rankedBy: ['listed', 'visits'],
  headline: ['coveragePct', 'listed', 'visited', 'unseen'],
  chart: ({ by }) =>
    by === 'doctor'
      ? { value: 'visits' }
      : { value: 'visited', goal: 'listed', paced: true, rankedBy: 'listed' },
  mix: {
    title: 'Listed doctors',
    parts: [
      { key: 'visited', tone: 'success' },
      { key: 'unseen', tone: 'neutral' },
    ],
  },
  shortcuts: [
    {
      label: 'Doctors not visited',
      params: { by: 'doctor', standing: 'unseen' },
    },
  ],
};
