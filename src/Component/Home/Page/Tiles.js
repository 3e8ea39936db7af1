import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { monthOf, monthStart } from '../../../../domain/dates/dates.js';
import { BASES } from '../../../../domain/sales/sales.js';
import { callTotals } from '../../../../domain/days/dayReport.js';
import { percent } from '../../../../domain/values/money.js';
import { normsFor } from '../../../../domain/outlets/outlets.js';
import SummaryCard from '../../../Content/SummaryCard';
import { Grid } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useList, useToday } from '../../../Hooks/useRecords.js';
import {
  selectAccepted,
  selectCalendar,
  selectErrorCount,
  selectPendingCount,
} from '../../../Redux/selectors.js';
import { useWide } from '../../../Themes/theme';
import { selectBasis } from '../../../Redux/salesSelectors.js';
import useMonthTarget from '../../Targets/useMonthTarget';

function todayNote({ progress: { planned, done }, totals, closed }) {
  if (!planned) return closed ? 'The day is closed' : 'No calls are planned';
  const unplanned = totals.visits - done;
  return `${done} of ${planned} planned${unplanned ? `, ${unplanned} unplanned` : ''}`;
}

function TodayTile({ day }) {
  const navigation = useNavigation();
  const { planned, done } = day.progress;
  return (
    <SummaryCard
      title="Today’s calls"
      icon="calendar-check-outline"
      figures={[{ label: 'completed', value: day.totals.visits }]}
      bar={
        planned > 0 && {
          percent: percent(done, planned),
          tone: done === planned ? 'success' : 'brand',
        }
      }
      note={todayNote(day)}
      onPress={() => navigation.navigate('Day')}
    />
  );
}

const MonthTile = memo(() => {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const from = monthStart(monthOf(today));
  const { callsPerDay } = normsFor(useList('visitNorms'), monthOf(today));
  const norm = callsPerDay ? `, norm ${format.number(callsPerDay)}` : '';
  const calls = useSelector(selectAccepted('calls'));
  const totals = callTotals(
    calls.filter(call => call.date >= from),
    useSelector(selectCalendar),
  );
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
          ? `Call average ${format.average(totals.callAverage)}${norm}`
          : 'No field days yet'
      }
      onPress={() => navigation.navigate('DcrReport', { from, to: today })}
    />
  );
});

const TargetTile = memo(() => {
  const navigation = useNavigation();
  const format = useFormat();
  const { targetValue, achievedValue, achievementPct, gone, pace, ...words } =
    useMonthTarget(monthOf(useToday()));
  const basis = useSelector(selectBasis);
  const card = {
    title: BASES[basis],
    icon: 'bullseye-arrow',
    onPress: () => navigation.navigate('MyTargets'),
  };
  return pace ? (
    <SummaryCard
      {...card}
      figures={[{ ...pace, value: format.percent(achievementPct) }]}
      bar={{ percent: achievementPct, tone: pace.tone, marker: gone }}
      note={`${format.wholeMoney(achievedValue)} of ${format.wholeMoney(targetValue)}`}
    />
  ) : (
    <SummaryCard {...card} note={words.note}>
      <Text variant="title">{words.headline}</Text>
    </SummaryCard>
  );
});

const SyncTile = memo(() => {
  const navigation = useNavigation();
  const format = useFormat();
  const pending = useSelector(selectPendingCount);
  const refused = useSelector(selectErrorCount);
  const lastSyncAt = useSelector(state => state.sync.lastSyncAt);
  return (
    <SummaryCard
      title="Sync"
      icon="cloud-sync-outline"
      figures={
        refused
          ? [
              { label: 'Pending', value: pending },
              { label: 'Refused', value: refused, tone: 'danger' },
            ]
          : [{ label: 'pending', value: pending }]
      }
      note={`Last sync: ${format.instant(lastSyncAt)}`}
      onPress={() => navigation.navigate('Sync')}
    />
  );
});

export default function Tiles({ day }) {
  const wide = useWide();
  return (
    <Grid columns={wide ? 4 : 2} gap={wide ? 'md' : 'sm'}>
      <TodayTile day={day} />
      <MonthTile />
      <TargetTile />
      <SyncTile />
    </Grid>
  );
}
