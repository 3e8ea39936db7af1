import { createContext, memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Banner from '../../Content/Banner';
import MenuGrid from '../../Content/MenuGrid';
import Screen from '../../Content/Screen';
import SummaryRow from '../../Content/SummaryRow';
import Later from '../../Control/Later';
import { Row, Stack } from '../../Control/Layout';
import { readClock } from '../../Controller/ClockController.js';
import { useDay } from '../../Hooks/useDay.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useById, useToday, useUser } from '../../Hooks/useRecords.js';
import { useWide } from '../../Themes/theme';
import DraftNotices from '../Call/Items/DraftNotices';
import FirstSync, { useHasSynced } from '../Day/Page/FirstSync';
import { useNextAction } from '../Day/useNextAction';
import { planLine } from '../Day/words';
import TargetCard from '../Targets/Page/TargetCard';
import { joined } from '../Territory/words';
import { greetingAt } from './greeting';
import Prompts from './Page/Prompts';
import { MonthTile, SyncTile, TodayTile } from './Page/Tiles';
import TodaysOutlets from './Page/TodaysOutlets';

// Saving a call redraws only the parts that read this, and not the page around them.
const Today = createContext();
const TodaysCalls = () => <TodayTile day={useContext(Today).day} />;
const Outlets = () => <TodaysOutlets {...useContext(Today)} />;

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

const Page = memo(({ pill, detail }) => {
  const wide = useWide();
  const Columns = wide ? Row : Stack;
  return (
    <Screen title="Home" floating={pill} banner={<Greeting detail={detail} />}>
      <SummaryRow>
        <TodaysCalls />
        <MonthTile />
        <Later>
          <TargetCard />
        </Later>
        <Later>
          <SyncTile />
        </Later>
      </SummaryRow>
      <DraftNotices />
      <Prompts />
      <Columns gap="md" align={wide ? 'flex-start' : 'stretch'}>
        <Stack style={wide && styles.half}>
          <Outlets />
        </Stack>
        <Stack gap="md" style={wide && styles.half}>
          {MENU}
        </Stack>
      </Columns>
    </Screen>
  );
});

function Dashboard() {
  const format = useFormat();
  const areasById = useById('routeAreas');
  const day = useDay(useToday());
  const { pill, other, finder } = useNextAction(day);
  return (
    <Today value={{ day, action: other }}>
      <Page
        pill={pill}
        detail={joined([format.day(day.date), planLine(day, areasById)])}
      />
      {finder}
    </Today>
  );
}

export default function HomeScreen() {
  return useHasSynced() ? (
    <Dashboard />
  ) : (
    <Screen title="Home" banner={<Greeting />}>
      <FirstSync />
      {MENU}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
