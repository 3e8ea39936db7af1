// How the worklist words an outlet's sitting hours, and the reasons of domain/plans/dayProposal.js.
import { weekdayName } from '../../Core/format.js';

const sittingDays = outlet =>
  outlet.visitDays.map(day => weekdayName(day).slice(0, 3)).join(', ');

export const sittingHours = outlet =>
  outlet.visitHours?.map(({ from, to }) => `${from}–${to}`).join(', ');

const REASONS = {
  lastChance: ({ owed, chances }) =>
    chances === 1
      ? 'Last chance this month'
      : `${owed} visits owed, ${chances} chances left`,
  fewSittings: (reason, outlet) => `Sits only ${sittingDays(outlet)}`,
  overdue: ({ days }, outlet, format) => `${format.count(days, 'day')} overdue`,
  owed: ({ owed }, outlet, format) => `${format.count(owed, 'visit')} owed`,
  notSitting: (reason, outlet) => `Not in today: sits ${sittingDays(outlet)}`,
  tooSoon: () => 'Seen recently',
  notOwed: () => 'No visit owed',
};

export const reasonText = ({ reason, outlet }, format) =>
  REASONS[reason.kind](reason, outlet, format);
