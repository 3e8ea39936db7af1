import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isInAreas } from '../../../../domain/plans/callRules.js';
import { sitsOn } from '../../../../domain/outlets/sittings.js';
import {
  nextEmptyDate,
  standardDay,
} from '../../../../domain/plans/planning.js';
import { emptyDates, isWork, leaveOn } from '../../../../domain/plans/plans.js';
import Button from '../../../Control/Button/Button';
import ChipGroup from '../../../Control/Button/ChipGroup';
import Notice from '../../../Control/Display/Notice';
import PickerField from '../../../Control/Form/PickerField';
import Segmented from '../../../Control/Tabs/Segmented';
import Sheet from '../../../Control/Overlay/Sheet';
import { planDay } from '../../../Controller/PlanController.js';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  selectAreaOptions,
  selectStandardWeek,
} from '../../../Redux/planSelectors.js';
import { selectOutletOptions } from '../outletOptions';
import { WORK_TYPE_OPTIONS } from '../workTypes';

// Plans one day after another: `onDate` hears the next empty one, or undefined to close.
export default function DaySheet({ plan, date, onDate }) {
  const format = useFormat();
  const areas = useSelector(selectAreaOptions);
  const outlets = useSelector(selectOutletOptions);
  const week = useSelector(selectStandardWeek);
  const [edit, setEdit] = useState(null);
  const [failure, setFailure] = useState(null);
  const { run, busy } = useAction(setFailure);

  const day = (edit?.date === date ? edit : null) ??
    plan.days.find(each => each.date === date) ??
    standardDay(date, week) ?? { date, workType: 'field', routeAreaIds: [] };
  const routeAreaIds = day.routeAreaIds.filter(id =>
    areas.some(area => area.value === id),
  );
  const callable = outlets.filter(
    ({ outlet }) => isInAreas(outlet, routeAreaIds) && sitsOn(outlet, date),
  );
  const outletIds = day.outletIds?.filter(id =>
    callable.some(option => option.value === id),
  );
  const holiday = week.holidays.find(each => each.date === date);
  const left = emptyDates(plan, week.leaves).length;
  const close = () => onDate(undefined);

  async function save() {
    setFailure(null);
    if (await run(planDay(plan.month, { ...day, routeAreaIds, outletIds })))
      onDate(nextEmptyDate(plan, date, week.leaves));
  }

  return (
    <Sheet
      visible
      title={format.longDay(date)}
      subtitle={left ? `${format.count(left, 'day')} left to plan` : undefined}
      onClose={close}
      footer={
        <>
          <Button grow variant="secondary" title="Cancel" onPress={close} />
          <Button grow title="Confirm day" busy={busy} onPress={save} />
        </>
      }
    >
      {failure ? <Notice tone="danger" message={failure.message} /> : null}
      {holiday ? <Notice message={`Company holiday: ${holiday.name}`} /> : null}
      {leaveOn(week.leaves, date, 'approved') ? (
        <Notice message="Your approved leave overrides the plan on this day." />
      ) : null}
      <Segmented
        label="Work type"
        options={WORK_TYPE_OPTIONS}
        value={day.workType}
        onChange={workType => setEdit({ ...day, workType })}
      />
      <ChipGroup
        multiple
        label="Route areas"
        options={areas}
        disabled={!isWork(day.workType)}
        value={isWork(day.workType) ? routeAreaIds : []}
        onChange={ids => setEdit({ ...day, routeAreaIds: ids })}
        hint={
          day.workType === 'field' && !routeAreaIds.length
            ? 'Pick at least one, or every call of this day counts as a deviation.'
            : 'A call outside the day’s areas counts as a deviation.'
        }
      />
      {day.workType === 'field' && callable.length > 0 && (
        <PickerField
          multiple
          label="Planned calls"
          placeholder="Proposed on the day"
          hint="Places that you leave are filled on the day, up to the norm."
          options={callable}
          value={outletIds}
          onChange={ids => setEdit({ ...day, outletIds: ids })}
        />
      )}
    </Sheet>
  );
}
