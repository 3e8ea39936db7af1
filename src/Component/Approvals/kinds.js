import { revisionName } from '../Day/words';
import { leaveDates, leaveLength } from '../Leave/describeLeave';
import { LeaveView, PlanView, StatementView } from './Page/RequestViews';
import RevisionView from './Page/RevisionView';

const fieldDays = ({ days }) =>
  days.filter(day => day.workType === 'field').length;

export const KINDS = {
  tourPlan: {
    name: 'Tour plan',
    icon: 'calendar-month-outline',
    period: (plan, format) => format.month(plan.month),
    size: (plan, format) => format.count(fieldDays(plan), 'field day'),
    View: PlanView,
  },
  leave: {
    name: 'Leave',
    icon: 'beach',
    period: leaveDates,
    size: leaveLength,
    View: LeaveView,
  },
  dayRevision: {
    name: 'Changed day',
    icon: 'calendar-edit',
    period: (revision, format) => format.day(revision.date),
    size: revisionName,
    View: RevisionView,
  },
  statement: {
    name: 'Expense statement',
    icon: 'receipt-text-outline',
    period: (statement, format) => format.month(statement.month),
    size: (statement, format) => format.money(statement.total),
    View: StatementView,
  },
};
