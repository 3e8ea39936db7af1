import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { useCallback, useState } from 'react';
import { canChangePlanned, isDone } from '../../../../domain/calls/worklist.js';
import { hasBirthday } from '../../../../domain/outlets/sittings.js';
import { isInAreas } from '../../../../domain/plans/callRules.js';
import Section from '../../../Content/Section';
import Card from '../../../Control/Display/Card';
import Empty from '../../../Control/Display/Empty';
import { useById, useList } from '../../../Hooks/useRecords.js';
import WorklistRow from '../Items/WorklistRow';
import { usePlannedCalls } from '../usePlannedCalls';
import { planName } from '../words';
import AreaPicker from './AreaPicker';
import Capped from './Capped';

const HOME_ROWS = { waiting: 4, all: 5 };

function rowsOf(worklist) {
  const [called, untried] = partition(worklist, row => row.call);
  called.sort((a, b) => (a.call.time < b.call.time ? 1 : -1));
  // What the rep has just added is what they mean to call on.
  const [added, listed] = partition(untried, row => row.added);
  const [planned, others] = partition(listed, row => row.planned);
  return { waiting: [...added, ...planned], others, called };
}

function NoOutlets({ date }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <Empty
        icon="account-plus-outline"
        title="Add your first doctor, chemist or stockist"
        action={{
          label: 'Add outlet',
          onPress: () => navigation.navigate('OutletForm', { callDate: date }),
        }}
      />
    </Card>
  );
}

function NothingOwed({ day }) {
  const inField = !day.plan || day.plan.workType === 'field';
  const words = !inField
    ? { title: `${planName(day)}: no calls are planned` }
    : day.lock
      ? { title: 'No planned calls' }
      : {
          title: 'Nobody here is owed a visit',
          message: 'Add call finds any outlet of your territory.',
        };
  return (
    <Card flush>
      <Empty icon="calendar-check-outline" {...words} />
    </Card>
  );
}

// The next call is always on top: outlets sink once they have been tried. `brief` is for Home.
export default function Worklist({ day, brief }) {
  const navigation = useNavigation();
  const areasById = useById('routeAreas');
  const outlets = useList('outlets');
  const { date, worklist, lock } = day;
  const locked = Boolean(lock);
  const open = useCallback(
    row => {
      const outletId = row.outlet.id;
      if (isDone(row))
        navigation.navigate('CallDetail', { callId: row.call.id });
      else if (locked) navigation.navigate('Outlet', { outletId });
      else navigation.navigate('Call', { outletId, date });
    },
    [navigation, date, locked],
  );
  const { swap, add, sheet } = usePlannedCalls(day);
  const [unfolded, setUnfolded] = useState(false);
  const { waiting, others, called } = rowsOf(worklist);
  if (!outlets.length && !lock) return <NoOutlets date={date} />;

  const picking = day.picksAreas && !lock;
  const planning = !brief && canChangePlanned(day);
  const [birthdays, due] = partition(others, row =>
    hasBirthday(row.outlet, date),
  );
  const folded = waiting.length > 0 && !unfolded;

  const renderRow = ({ outlet, call, planned, added, reason }) => (
    <WorklistRow
      key={outlet.id}
      {...{ outlet, call, planned, added, reason, date, areasById }}
      dense={brief}
      hideArea={
        brief || (day.areaIds.length === 1 && isInAreas(outlet, day.areaIds))
      }
      onOpen={open}
      onPlan={planning && (planned ? swap : add)}
    />
  );
  const next = [
    ...[...waiting, ...others].slice(0, HOME_ROWS.waiting),
    ...called,
  ];

  return (
    <>
      {picking && !(brief && day.calls.length) && <AreaPicker day={day} />}
      {!worklist.length && !(picking && !day.areaIds.length) && (
        <NothingOwed day={day} />
      )}
      {brief ? (
        next.length > 0 && (
          <Card flush>{next.slice(0, HOME_ROWS.all).map(renderRow)}</Card>
        )
      ) : (
        <>
          <Capped key={date} items={waiting}>
            {renderRow}
          </Capped>
          {birthdays.map(renderRow)}
          {due.length > 0 && (
            <Section
              title="Also due"
              detail={due.length}
              action={
                waiting.length > 0 && {
                  label: folded ? 'Show' : 'Hide',
                  onPress: () => setUnfolded(folded),
                }
              }
            >
              {!folded && (
                <Capped key={date} items={due}>
                  {renderRow}
                </Capped>
              )}
            </Section>
          )}
          {called.length > 0 && due.length > 0 && (
            <Section title="Called on" detail={called.length} />
          )}
          {called.map(renderRow)}
          {sheet}
        </>
      )}
    </>
  );
}
