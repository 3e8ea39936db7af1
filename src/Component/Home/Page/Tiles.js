import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { monthOf, monthStart } from '../../../../domain/dates.js';
import { callTotals } from '../../../../domain/dayReport.js';
import { percent } from '../../../../domain/money.js';
import { normsFor } from '../../../../domain/outlets.js';
import SummaryCard from '../../../Content/SummaryCard';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useList, useToday } from '../../../Hooks/useRecords.js';
import {
  selectErrorCount,
  selectList,
  selectPendingCount,
} from '../../../Redux/selectors.js';

function todayNote({ progress: { planned, done }, totals, closed }) {
  if (!planned) return closed ? 'The day is closed' : 'No calls are planned';
  const unplanned = totals.visits - done;
  return `${done} of ${planned} planned calls made${unplanned ? `, plus ${unplanned} unplanned` : ''}`;
}

export function TodayTile({ day }) {
  const navigation = useNavigation();
  const { planned, done } = day.progress;
  return (
    <SummaryCard
      title="Today’s calls"
      icon="calendar-check-outline"
      figures={[
        { label: 'Completed', value: day.totals.visits },
        { label: 'Planned', value: planned },
      ]}
      percent={percent(done, planned)}
      tone={done === planned ? 'success' : 'brand'}
      note={todayNote(day)}
      onPress={() => navigation.navigate('Day')}
    />
  );
}

// Most of it is off a phone's screen, so a saved call shows before it is counted here.
export function MonthTile() {
  const records = useDeferredValue(useSelector(state => state.records));
  return <MonthCalls calls={selectList('calls')({ records })} />;
}

const MonthCalls = memo(({ calls }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const from = monthStart(monthOf(today));
  const { callsPerDay } = normsFor(useList('visitNorms'), monthOf(today));
  const norm = callsPerDay ? `, norm ${format.number(callsPerDay)}` : '';
  const totals = callTotals(calls.filter(call => call.date >= from));
  return (
    <SummaryCard
      title="This month’s calls"
      icon="chart-box-outline"
      figures={[
        { label: 'Doctors', value: totals.doctorCalls },
        { label: 'Chemists', value: totals.chemistCalls },
        { label: 'Stockists', value: totals.stockistCalls },
      ]}
      note={
        totals.fieldDays
          ? `${format.count(totals.fieldDays, 'field day')}, call average ${format.average(totals.callAverage)}${norm}`
          : 'No field days yet'
      }
      onPress={() => navigation.navigate('DcrReport', { from, to: today })}
    />
  );
});

// Off a phone's screen too.
export function SyncTile() {
  const pending = useDeferredValue(useSelector(selectPendingCount));
  return <SyncState pending={pending} />;
}

const SyncState = memo(({ pending }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const refused = useSelector(selectErrorCount);
  const lastSyncAt = useSelector(state => state.sync.lastSyncAt);
  return (
    <SummaryCard
      title="Sync"
      icon="cloud-sync-outline"
      figures={[
        { label: 'Pending', value: pending },
        refused > 0 && { label: 'Refused', value: refused, tone: 'danger' },
      ].filter(Boolean)}
      note={
        lastSyncAt
          ? `Last sync: ${format.instant(lastSyncAt)}`
          : 'Not synced yet'
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
});
