import isEqual from 'lodash/isEqual.js';
import isNil from 'lodash/isNil.js';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isDate, monthOf } from '../../../domain/dates/dates.js';
import { isFrozen } from '../../../domain/expenses/expenses.js';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import FormField from '../../Control/Form/FormField';
import SwitchRow from '../../Control/Form/SwitchRow';
import Notice from '../../Control/Display/Notice';
import { confirm } from '../../Control/Overlay/questions';
import Text from '../../Control/Display/Text';
import { toast } from '../../Control/Overlay/toast';
import {
  closeDay,
  closeForm,
  selectClosing,
  selectPossibleStay,
} from '../../Controller/DayController.js';
import { useDay } from '../../Hooks/useDay.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useById, useList, useToday } from '../../Hooks/useRecords.js';
import { useSubmit } from '../../Hooks/useSubmit.js';
import useGoBack from '../../Content/useGoBack';
import { selectCallDrafts } from '../../Redux/draftSelectors.js';
import useLeaveGuard from '../../Content/useLeaveGuard';
import DraftNotices from '../Call/Items/DraftNotices';
import { Emptied, RefusedCall } from './Page/DayNotices';
import DayPay from './Page/DayPay';
import DaySummary from './Page/DaySummary';
import { afterFirstSync } from './Page/FirstSync';
import Revision from './Page/Revision';
import Unvisited from './Page/Unvisited';

const draftWarning = drafts =>
  drafts.length > 0 &&
  `Not saved, and so not in the report: your draft for ${drafts.map(draft => draft.outletName).join(' and for ')}.`;

function journeyOf(start, night) {
  if (!start && !night) return 'to the farthest area and back';
  const [from, to] = [start, night].map(area => area?.name ?? 'headquarters');
  return from === to ? `starting and ending in ${to}` : `from ${from} to ${to}`;
}

function CloseDayScreen({ route: { params } }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const goBack = useGoBack();
  const today = useToday();
  const areasById = useById('routeAreas');
  const allowances = useList('allowances');
  const statements = useList('statements');
  const date = isDate(params.date) ? params.date : today;
  const day = useDay(date);
  const drafts = useSelector(selectCallDrafts).filter(
    draft => draft.params.date === date,
  );

  // A day that was closed before starts from what was claimed then.
  const claimed =
    day.refusal?.data.km === undefined ? day.dcr : day.refusal.data;
  const stay = useSelector(state => selectPossibleStay(state, day), isEqual);
  const [choseStay, setChoseStay] = useState();
  const wasClaimed = !isNil(claimed?.km);
  const stayed = wasClaimed ? Boolean(claimed.nightAreaId) : stay?.likely;
  const staying = choseStay ?? stayed;
  const night = staying ? stay?.area : undefined;
  const { category, suggestedKm, startAreaId } = useSelector(
    state => selectClosing(state, day, night?.id),
    isEqual,
  );
  const startKm = String(
    category && wasClaimed && staying === stayed ? claimed.km : suggestedKm,
  );
  const form = useSubmit({
    schema: closeForm,
    defaultValues: {
      km: startKm,
      remarks: claimed?.remarks ?? '',
    },
    async onValid(values) {
      const sure = await confirm({
        title: `Close ${format.day(date)}?`,
        message: [
          category &&
            `${format.count(day.calls.length, 'call')} and ${format.number(values.km)} km.`,
          draftWarning(drafts),
          'After this only an admin can unlock the day.',
        ]
          .filter(Boolean)
          .join(' '),
        confirmLabel: 'Yes, close it',
        cancelLabel: 'Not yet',
      });
      if (!sure) return;
      await dispatch(closeDay(date, { ...values, nightAreaId: night?.id }));
      toast('Day closed');
      release();
      goBack();
    },
  });
  const { getFieldState, resetField } = form;
  // A call that is saved from here may lie farther out. Kilometres that were typed stay.
  useEffect(() => {
    if (!getFieldState('km').isDirty)
      resetField('km', { defaultValue: startKm });
  }, [getFieldState, resetField, startKm]);
  const release = useLeaveGuard(form.dirty);
  const km = closeForm.shape.km.safeParse(form.watch('km')).data;
  const blocked = (day.closeLock || day.emptied) && !form.busy;

  return (
    <Screen
      title="Close day"
      width="form"
      footer={
        blocked ? (
          <Button grow title="Go back" onPress={goBack} />
        ) : (
          <Button
            grow
            icon="check-circle-outline"
            title="Close day"
            busy={form.busy}
            onPress={form.submit}
          />
        )
      }
    >
      {day.callRefused ? (
        <RefusedCall />
      ) : day.emptied ? (
        <Emptied day={day} onSettled={goBack} />
      ) : (
        (blocked || form.failure) && (
          <Notice tone="danger" message={day.closeLock ?? form.failure} />
        )
      )}
      {blocked && <Revision day={day} />}
      <DraftNotices date={date} />
      <DaySummary day={day} areasById={areasById}>
        <Unvisited day={day} />
      </DaySummary>
      {!blocked && (
        <Card>
          {stay && (
            <SwitchRow
              label={`Staying the night in ${stay.area.name}`}
              value={staying}
              onChange={setChoseStay}
            />
          )}
          {category && (
            <FormField
              control={form.control}
              name="km"
              label="Kilometres travelled"
              keypad="decimal"
              suffix="km"
              selectTextOnFocus
              hint={`Suggested: ${format.number(suggestedKm)} km, ${journeyOf(areasById[startAreaId], night)}`}
            />
          )}
          <DayPay {...{ date, category, km, allowances }} />
          {category && isFrozen(statements, monthOf(date)) && (
            <Text variant="detail">
              This month’s statement is already in. Any difference is paid as an
              adjustment once it is approved.
            </Text>
          )}
          <FormField
            control={form.control}
            name="remarks"
            label="Remarks"
            multiline
          />
        </Card>
      )}
    </Screen>
  );
}

export default afterFirstSync('Close day', CloseDayScreen);
