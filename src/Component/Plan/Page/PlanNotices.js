import { ConflictNotices, RequestNotices } from '../../../Content/RequestState';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useList } from '../../../Hooks/useRecords.js';

const DATES_NAMED = 5;

// `empty` are the dates that blocked a submission, and `revises` the approved plan under a revision.
export default function PlanNotices({ plan, revises, empty, onStandardPlan }) {
  const format = useFormat();
  const refused = useList('dayTemplates').find(
    template => template.syncState === 'error',
  );
  return (
    <>
      {revises ? (
        <Notice
          tone="success"
          title="Your approved plan is in force"
          message={[
            'It stays so until this revision is approved.',
            revises.comment && `Approver’s comment: ${revises.comment}`,
          ]
            .filter(Boolean)
            .join(' ')}
        />
      ) : null}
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
          action={{ label: 'Fix', onPress: onStandardPlan }}
        />
      ) : null}
      {empty.length ? (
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
