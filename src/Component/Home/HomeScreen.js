import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Banner from '../../Content/Banner';
import MenuGrid from '../../Content/MenuGrid';
import Screen from '../../Content/Screen';
import Section from '../../Content/Section';
import SummaryRow from '../../Content/SummaryRow';
import Button from '../../Control/Button';
import Later from '../../Control/Later';
import { Row, Stack } from '../../Control/Layout';
import Notice from '../../Control/Notice';
import { readClock } from '../../Controller/ClockController.js';
import { useDay } from '../../Hooks/useDay.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useById, useToday, useUser } from '../../Hooks/useRecords.js';
import { useWide } from '../../Themes/theme';
import DraftNotices from '../Call/Items/DraftNotices';
import DayNotices from '../Day/Page/DayNotices';
import FirstSync, { useHasSynced } from '../Day/Page/FirstSync';
import Worklist from '../Day/Page/Worklist';
import { useNextAction } from '../Day/useNextAction';
import { planLine } from '../Day/words';
import TargetCard from '../Targets/Page/TargetCard';
import { joined } from '../Territory/words';
import { greetingAt } from './greeting';
import Prompts from './Page/Prompts';
import { MonthTile, SyncTile, TodayTile } from './Page/Tiles';

// Made once, so that saving a call does not redraw them.
const MONTH_TILE = <MonthTile />;
const TARGET_CARD = (
  <Later>
    <TargetCard />
  </Later>
);
const SYNC_TILE = (
  <Later>
    <SyncTile />
  </Later>
);
const PROMPTS = <Prompts />;
const MENU = (
  <Later>
    <MenuGrid />
  </Later>
);

function Greeting({ detail }) {
  const clock = useDispatch()(readClock());
  const { name } = useUser();
  return <Banner greeting={greetingAt(clock)} {...{ name, detail }} />;
}

function Dashboard({ navigation }) {
  const format = useFormat();
  const wide = useWide();
  const areasById = useById('routeAreas');
  const day = useDay(useToday());
  const { pill, other, finder } = useNextAction(day);
  const Columns = wide ? Row : Stack;
  const openDay = useCallback(() => navigation.navigate('Day'), [navigation]);

  return (
    <Screen
      title="Home"
      floating={pill}
      banner={
        <Greeting
          detail={joined([format.day(day.date), planLine(day, areasById)])}
        />
      }
    >
      <SummaryRow>
        <TodayTile day={day} />
        {MONTH_TILE}
        {TARGET_CARD}
        {SYNC_TILE}
      </SummaryRow>
      <DraftNotices />
      {PROMPTS}
      <Columns gap="md" align={wide ? 'flex-start' : 'stretch'}>
        <Stack style={wide && styles.half}>
          <Section
            title="Today’s outlets"
            action={day.calls.length || !day.closeLock ? other : undefined}
          >
            {day.closed && !day.refusal && !day.callRefused ? (
              <Notice
                tone="success"
                title="Today is closed"
                message={joined([
                  day.totals.visits && `${day.totals.visits} met`,
                  day.totals.notMet && `${day.totals.notMet} not met`,
                  `${format.number(day.dcr.km)} km`,
                ])}
                action={{ label: 'View', onPress: openDay }}
              />
            ) : (
              <DayNotices day={day} />
            )}
            {!day.closed && <Worklist brief day={day} />}
            {!day.closed && day.worklist.length > 0 && (
              <Button
                variant="secondary"
                title={`See the whole worklist (${day.worklist.length})`}
                onPress={openDay}
              />
            )}
          </Section>
        </Stack>
        <Stack gap="md" style={wide && styles.half}>
          {MENU}
        </Stack>
      </Columns>
      {finder}
    </Screen>
  );
}

export default function HomeScreen({ navigation }) {
  return useHasSynced() ? (
    <Dashboard navigation={navigation} />
  ) : (
    <Screen title="Home" banner={<Greeting />}>
      <FirstSync />
      {MENU}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
