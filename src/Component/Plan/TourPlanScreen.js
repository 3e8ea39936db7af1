import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { addMonths } from '../../../domain/dates/dates.js';
import { emptyDates, revisionOn } from '../../../domain/plans/plans.js';
import Loadable from '../../Content/Loadable';
import { StatePills } from '../../Content/RequestState';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import { Grid, Stack } from '../../Control/Layout/Layout';
import MonthStepper from '../../Control/Calendar/MonthStepper';
import Notice from '../../Control/Display/Notice';
import { confirm } from '../../Control/Overlay/questions';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import {
  discardPlan,
  planMonth,
  reopenPlan,
  submitPlan,
} from '../../Controller/PlanController.js';
import { useAction } from '../../Hooks/useAction.js';
import { useMonth } from '../../Hooks/useMonth.js';
import { useById, useToday } from '../../Hooks/useRecords.js';
import { selectCoverage } from '../../Redux/monthPlanSelectors.js';
import { selectPlanVersions } from '../../Redux/planSelectors.js';
import { selectCalendar } from '../../Redux/selectors.js';
import { Coverage, DaysAway } from './Page/Coverage';
import DaySheet from './Page/DaySheet';
import PlanCalendar from './Page/PlanCalendar';
import { PlanChanges, PlanDays } from './Page/PlanDays';
import PlanNotices from './Page/PlanNotices';
import StandardPlanSheet from './Page/StandardPlanSheet';

const MONTHS_AHEAD = 12;

const REOPENING = {
  submitted: {
    title: 'Take this plan back?',
    message: 'It leaves your manager’s queue until you submit it again.',
    confirmLabel: 'Take back',
  },
  approved: {
    title: 'Revise the approved plan?',
    message: 'The approved plan stays in force until the revision is approved.',
    confirmLabel: 'Revise',
  },
};

const DISCARDING = {
  title: 'Discard this revision?',
  message: 'The approved plan stays as it is.',
  confirmLabel: 'Discard',
  danger: true,
};

const REPLANNING = {
  title: 'Let the app choose the areas?',
  message:
    'Every field day to come gets new areas and calls, chosen for coverage. Your standard plan stays as it is.',
  confirmLabel: 'Replan',
};

export default function TourPlanScreen() {
  const navigation = useNavigation();
  const { month, thisMonth, setMonth, isOlder, older, query } = useMonth();
  const { current, approved } = useSelector(state =>
    selectPlanVersions(state, month, older),
  );
  const coverage = useSelector(state => selectCoverage(state, month));
  const outletsById = useById('outlets');
  const calendar = useSelector(selectCalendar);
  const areasById = useById('routeAreas');
  const today = useToday();
  const scrollRef = useRef(null);
  const [date, setDate] = useState();
  const [editingWeek, setEditingWeek] = useState(false);
  const [triedMonth, setTriedMonth] = useState(null);
  const { run, busy } = useAction(toastFailure);

  const plan = current ?? { month, days: [], state: 'draft' };
  const reopening = REOPENING[plan.state];
  const editable = !isOlder && !reopening;
  const plannable = editable && month >= thisMonth;
  const isRevision = Boolean(approved) && plan !== approved;
  const { leaves, revisions } = older ?? calendar;
  const empty = emptyDates(plan, leaves);
  const incomplete = empty.length > 0;
  const blocked = incomplete && triedMonth === month;
  const shown = {
    plan,
    areasById,
    leaves,
    revisions,
    joinedOn: calendar.joinedOn,
  };

  async function submit() {
    setTriedMonth(month);
    scrollRef.current.scrollTo({ y: 0 });
    if (!incomplete && (await run(submitPlan(month))))
      toast('Tour plan submitted');
  }
  async function fill(options) {
    if (await run(planMonth(month, options)))
      toast('Month planned. Check it, then submit.');
  }
  const replan = async () =>
    (await confirm(REPLANNING)) && fill({ afresh: true });
  const runIfSure = async (question, thunk) =>
    (await confirm(question)) && run(thunk);
  const reopen = () => runIfSure(reopening, reopenPlan(month));
  async function openDay(picked) {
    if (!editable && revisionOn(picked, calendar))
      navigation.navigate('Day', { date: picked });
    else if (editable || (await reopen())) setDate(picked);
  }

  return (
    <Screen
      title="Tour plan"
      scrollRef={scrollRef}
      footer={
        !isOlder && (
          <>
            <Button
              grow
              variant="secondary"
              title="Standard plan"
              onPress={() => setEditingWeek(true)}
            />
            <Button
              grow
              variant={editable ? 'primary' : 'secondary'}
              title={editable ? 'Submit' : reopening.confirmLabel}
              busy={busy}
              onPress={editable ? submit : reopen}
            />
          </>
        )
      }
    >
      <MonthStepper
        value={month}
        onChange={setMonth}
        max={addMonths(thisMonth, MONTHS_AHEAD)}
      />
      <Loadable {...query}>
        {!current && !isOlder && (
          <Notice
            icon="calendar-plus"
            title="Create this month's tour plan"
            message="Plan my month fills in each day’s areas and calls. Or tap a day to plan it yourself."
          />
        )}
        <PlanNotices
          plan={plan}
          revises={isRevision && approved}
          empty={blocked ? empty : []}
          onStandardPlan={() => setEditingWeek(true)}
        />
        {!current && isOlder ? (
          <Empty icon="calendar-blank-outline" title="This month had no plan" />
        ) : (
          <Grid min={440}>
            <Stack>
              {plannable && (
                <Button
                  variant={incomplete ? 'primary' : 'secondary'}
                  icon="auto-fix"
                  title="Plan my month"
                  disabled={busy}
                  onPress={() => fill()}
                />
              )}
              <Card
                title={current && (isRevision ? 'Revision' : 'Month plan')}
                action={<StatePills request={plan} />}
              >
                <PlanCalendar
                  shown={shown}
                  today={today}
                  selected={date}
                  flagEmpty={blocked}
                  onSelect={isOlder ? undefined : openDay}
                />
              </Card>
              {isRevision && <PlanChanges {...shown} approved={approved} />}
              {isRevision && !isOlder && (
                <Button
                  variant="text"
                  tone="danger"
                  title="Discard revision"
                  onPress={() => runIfSure(DISCARDING, discardPlan(plan.id))}
                />
              )}
            </Stack>
            {plan.days.length > 0 && (
              <Stack>
                {coverage && (
                  <Coverage
                    coverage={coverage}
                    onReplan={plannable && replan}
                  />
                )}
                <DaysAway shown={shown} />
                <PlanDays shown={shown} outletsById={outletsById} />
              </Stack>
            )}
          </Grid>
        )}
      </Loadable>
      {date ? <DaySheet plan={plan} date={date} onDate={setDate} /> : null}
      {editingWeek && (
        <StandardPlanSheet
          copyInto={editable && incomplete ? month : undefined}
          onClose={() => setEditingWeek(false)}
        />
      )}
    </Screen>
  );
}
