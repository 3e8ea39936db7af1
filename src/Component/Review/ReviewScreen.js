import { addDays, isMonth, monthOf } from '../../../domain/dates/dates.js';
import { readReview } from '../../API/ReviewAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Text from '../../Control/Display/Text';
import { useFormat } from '../../Hooks/useFormat.js';
import { useToday } from '../../Hooks/useRecords.js';
import { useQuery } from '../../Hooks/useServer.js';
import Stale from '../Reports/Items/Stale';
import { usePinnedParams } from '../Reports/usePinnedParams';
import { periodName } from '../Reports/words';
import { describeGone } from '../Targets/pace';
import { joined } from '../Territory/words';
import Choices from './Page/Choices';
import Comparison from './Page/Comparison';
import { Classes, MissedDoctors } from './Page/Doctors';
import Exceptions from './Page/Exceptions';
import Members from './Page/Members';
import Products from './Page/Products';
import Routine from './Page/Routine';
import Tiles from './Page/Tiles';

// In a month's first days, the one under review is the month before.
const REVIEW_DAYS = 10;

function Particulars({ review }) {
  const format = useFormat();
  const { subject, figures, gonePct } = review;
  return (
    <Text variant="detail">
      {joined([
        subject.isRep
          ? subject.employeeCode
          : format.count(figures.reps, 'rep'),
        subject.territories?.join(', '),
        subject.manager && `Reports to ${subject.manager}`,
        gonePct < 100 &&
          `${describeGone(gonePct, review)}; norms and targets are for all of it`,
      ])}
    </Text>
  );
}

export default function ReviewScreen({ navigation }) {
  const format = useFormat();
  const today = useToday();
  const usualMonth = monthOf(addDays(today, -REVIEW_DAYS));
  const { month, repId, teamId } = usePinnedParams({ month: usualMonth });
  const params = {
    month: isMonth(month) ? month : usualMonth,
    repId,
    teamId,
  };
  const result = useQuery(readReview, [params]);
  const review = result.data ?? (result.error ? undefined : result.previous);

  return (
    <Screen
      title={review ? `Review of ${review.subject.title}` : 'Monthly review'}
      subtitle={review && periodName(review, format)}
      onRefresh={result.reload}
    >
      <Choices
        params={params}
        lastMonth={monthOf(today)}
        printable={Boolean(result.data)}
        onChange={next => navigation.setParams(next)}
      />
      <Loadable {...result} data={review}>
        {() => (
          <Stale when={result.loading}>
            <Particulars review={review} />
            <Tiles review={review} />
            {review.members && <Members review={review} />}
            <Comparison review={review} />
            <Classes review={review} />
            <MissedDoctors review={review} />
            <Routine review={review} />
            <Products review={review} />
            <Exceptions review={review} />
          </Stale>
        )}
      </Loadable>
    </Screen>
  );
}
