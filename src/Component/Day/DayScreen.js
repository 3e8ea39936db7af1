import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { isDate } from '../../../domain/dates/dates.js';
import { heldFrom } from '../../../domain/days/days.js';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { deleteCall, restoreCall } from '../../Controller/CallController.js';
import { useDay } from '../../Hooks/useDay.js';
import {
  useById,
  useKnownAreas,
  useList,
  useToday,
  useUser,
} from '../../Hooks/useRecords.js';
import { selectDayOf } from '../../Redux/daySelectors.js';
import DraftNotices from '../Call/Items/DraftNotices';
import Closing from './Page/Closing';
import DayLayout from './Page/DayLayout';
import DayNotices, { Lock } from './Page/DayNotices';
import DayPicker from './Page/DayPicker';
import DaySummary from './Page/DaySummary';
import { afterFirstSync } from './Page/FirstSync';
import RemoteDay from './Page/RemoteDay';
import Revision from './Page/Revision';
import Timeline from './Page/Timeline';
import Worklist from './Page/Worklist';
import { useNextAction } from './useNextAction';

function DayScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const store = useStore();
  const today = useToday();
  const user = useUser();
  const dayOf = useSelector(selectDayOf);
  const outletsById = useById('outlets');
  const areasById = useKnownAreas();
  const productsById = useById('products');
  const allowances = useList('allowances');
  const date = isDate(route.params?.date) ? route.params.date : today;
  const day = useDay(date);
  const { pill, other, finder } = useNextAction(day);

  const heldDay = at =>
    at >= heldFrom(today) || dayOf(at).dcr ? dayOf(at) : undefined;
  // Today is left out of the address, so that the screen follows midnight.
  const select = useCallback(
    at =>
      navigation.setParams({
        date: at === today ? undefined : at,
        tab: undefined,
      }),
    [navigation, today],
  );

  function offerClose() {
    if (!selectDayOf(store.getState())(date).closeLock)
      navigation.navigate('CloseDay', { date });
  }

  async function remove({ id, outletName }) {
    await dispatch(deleteCall(id));
    const undo = () => dispatch(restoreCall(id)).catch(toastFailure);
    toast(`Call on ${outletName} deleted`, {
      action: { label: 'Undo', onPress: undo },
    });
  }

  if (!heldDay(date)) {
    return (
      <Screen title="Daily report">
        <RemoteDay repId={user.id} date={date} onSelect={select}>
          {remote => remote.day.lock && <Lock day={remote.day} />}
        </RemoteDay>
      </Screen>
    );
  }

  const lists = [
    {
      value: 'worklist',
      label: 'Worklist',
      count: `${day.progress.done}/${day.progress.planned}`,
      content: <Worklist day={day} />,
    },
    {
      value: 'calls',
      label: 'Calls',
      count: day.calls.length,
      content: (
        <Timeline
          day={day}
          outletsById={outletsById}
          productsById={productsById}
          areasById={areasById}
          onDelete={
            day.lock ? undefined : call => remove(call).catch(toastFailure)
          }
        />
      ),
    },
  ];
  const looksBack =
    day.entered.length && (day.lock || day.dcr?.closedAt || day.callRefused);

  return (
    <Screen title="Daily report" floating={pill}>
      <DayLayout lists={lists} firstList={looksBack ? 'calls' : 'worklist'}>
        <DayPicker date={date} dayOf={heldDay} onSelect={select} />
        <DraftNotices date={date} />
        <DaySummary
          day={day}
          areasById={areasById}
          action={
            other && (
              <Button
                variant="secondary"
                title={other.label}
                icon={other.icon}
                onPress={other.onPress}
              />
            )
          }
        />
        <Revision key={date} day={day} onWholeDay={offerClose} />
        <DayNotices day={day} />
        {day.closed && <Closing dcr={day.dcr} allowances={allowances} />}
      </DayLayout>
      {finder}
    </Screen>
  );
}

export default afterFirstSync('Daily report', DayScreen);
