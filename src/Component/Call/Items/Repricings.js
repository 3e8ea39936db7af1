import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../Control/Display/Notice';
import { toastFailure } from '../../../Control/Overlay/toast';
import { saveDraft } from '../../../Controller/RecordController';
import { useFormat } from '../../../Hooks/useFormat';
import { useProductLabel } from '../../../Hooks/useRecords';
import { selectRepricings } from '../../../Redux/draftSelectors';
import Capped from '../../Day/Page/Capped';

const SHOWN = 2;

function Repricing({ notice: { key, outletName, date, was, now, lines } }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const labelOf = useProductLabel();
  const prices = lines.map(
    line =>
      `${labelOf(line.productId)} cost ${format.money(line.now)}, not ${format.money(line.was)}`,
  );
  return (
    <Notice
      icon="tag-outline"
      title={`The order of ${outletName} is ${format.money(now)}, not ${format.money(was)}`}
      message={`Prices had changed before your call on ${format.shortDate(date)}: ${prices.join('; ')}.`}
      action={{
        label: 'Got it',
        onPress: () => dispatch(saveDraft(key, null)).catch(toastFailure),
      }}
    />
  );
}

// The orders that were repriced at a sync, or only that of `callId`, until the rep has read of them.
export default function Repricings({ callId }) {
  const notices = useSelector(selectRepricings).filter(
    notice => !callId || notice.callId === callId,
  );
  return (
    <Capped items={notices} first={SHOWN}>
      {notice => <Repricing key={notice.key} notice={notice} />}
    </Capped>
  );
}
