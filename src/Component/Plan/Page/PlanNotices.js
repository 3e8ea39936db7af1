import { emptyDates } from '../../../../domain/plans.js';
import { ConflictNotices, RequestNotices } from '../../../Content/RequestState';
import Notice from '../../../Control/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useList } from '../../../Hooks/useRecords.js';

const DATES_NAMED = 5;

export default function PlanNotices({ plan, blocked, onStandardPlan }) {
  const format = useFormat();
  const refused = useList('dayTemplates').find(
    template => template.syncState === 'error',
  );
  const empty = emptyDates(plan);
  return (
    <>
      <RequestNotices request={plan} />
      <ConflictNotices
        entities={['tourPlans', 'dayTemplates']}
        month={plan.month}
      />
      {refused ? (
        <Notice
          tone="danger"
          title="The server refused your standard plan"
          message={refused.syncMessage}
          action={{ label: 'Mend', onPress: onStandardPlan }}
        />
      ) : null}
      {blocked ? (
        <Notice
          tone="danger"
          title="Every day needs a work type"
          message={
            empty.length > DATES_NAMED
              ? `${empty.length} days are still empty.`
              : `Still empty: ${empty.map(format.shortDate).join(', ')}`
          }
        />
      ) : null}
    </>
  );
}
