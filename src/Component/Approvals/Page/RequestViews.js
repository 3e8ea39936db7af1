// What each kind of request looks like to its approver.
import keyBy from 'lodash/keyBy.js';
import { useSelector } from 'react-redux';
import { datesOfMonth } from '../../../../domain/dates/dates.js';
import { planVersions } from '../../../../domain/plans/planning.js';
import Facts from '../../../Content/Facts';
import Card from '../../../Control/Display/Card';
import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { selectCompanyCalendar } from '../../../Redux/planSelectors.js';
import ExceptionNotices from '../../Exceptions/ExceptionNotices';
import StatementLines from '../../Expenses/Page/StatementLines';
import StatementTotals from '../../Expenses/Page/StatementTotals';
import { leaveLength } from '../../Leave/describeLeave';
import { Coverage, DaysAway } from '../../Plan/Page/Coverage';
import PlanCalendar from '../../Plan/Page/PlanCalendar';
import { PlanChanges, PlanDays } from '../../Plan/Page/PlanDays';
import RestoreNotices from './RestoreNotices';
import { UndecidedDays } from './RevisionView';

export function PlanView({ request }) {
  const { approved } = planVersions(request.tourPlans, request.month);
  const shown = {
    plan: request,
    areasById: keyBy(request.areas, 'id'),
    leaves: request.leaves,
    revisions: request.revisions,
    joinedOn: request.joinedOn,
  };
  return (
    <>
      {approved && request.state === 'submitted' ? (
        <PlanChanges {...shown} approved={approved} />
      ) : null}
      {request.coverage && <Coverage coverage={request.coverage} />}
      <DaysAway shown={shown} />
      <PlanCalendar shown={shown} />
      <PlanDays shown={shown} outletsById={keyBy(request.outlets, 'id')} />
    </>
  );
}

export function LeaveView({ request }) {
  const format = useFormat();
  const calendar = useSelector(selectCompanyCalendar);
  const day = date => `${format.weekday(date)}, ${format.date(date)}`;
  return (
    <>
      {request.workedDays > 0 && (
        <Notice
          tone="warning"
          message={`Calls were reported on ${format.count(request.workedDays, 'day')} of this leave`}
        />
      )}
      <Facts
        rows={[
          { label: 'First day', value: day(request.from) },
          { label: 'Last day', value: day(request.to) },
          {
            label: 'Working days',
            value: leaveLength(request, format, calendar),
          },
        ]}
      />
      <Card title="Reason">
        <Text>{request.reason}</Text>
      </Card>
    </>
  );
}

export function StatementView({ request }) {
  const { repId, month, expenses, days } = request;
  const format = useFormat();
  const over = days.filter(day => day.km > day.suggestedKm);
  const extraKm = over.reduce((sum, day) => sum + day.km - day.suggestedKm, 0);
  return (
    <>
      <RestoreNotices statement={request} />
      <UndecidedDays revisions={request.revisions} />
      <StatementTotals lines={expenses} />
      <ExceptionNotices
        repId={repId}
        dates={[...datesOfMonth(month), ...days.map(day => day.date)]}
      />
      {over.length > 0 && (
        <Notice
          tone="neutral"
          message={`${format.number(extraKm)} km more than suggested, on ${format.count(over.length, 'day')}`}
        />
      )}
      {expenses.length > 0 && <StatementLines lines={expenses} days={days} />}
    </>
  );
}
