import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Banner from '../../Content/Banner';
import MenuGrid from '../../Content/MenuGrid';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import { Row, Stack } from '../../Control/Layout/Layout';
import { readClock } from '../../Controller/ClockController.js';
import { useDay } from '../../Hooks/useDay.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useById, useToday, useUser } from '../../Hooks/useRecords.js';
import { useWide } from '../../Themes/theme';
import DraftNotices from '../Call/Items/DraftNotices';
import FirstSync, { useHasSynced } from '../Day/Page/FirstSync';
import { useNextAction } from '../Day/useNextAction';
import { planLine } from '../Day/words';
import { joined } from '../Territory/words';
import { greetingAt } from './greeting';
import Prompts from './Page/Prompts';
import Tiles from './Page/Tiles';
import TodaysOutlets from './Page/TodaysOutlets';

function Greeting({ detail }) {
  const clock = useDispatch()(readClock());
  const { name } = useUser();
  return <Banner greeting={greetingAt(clock)} {...{ name, detail }} />;
}

const Action = ({ label, ...button }) => (
  <Button grow title={label} {...button} />
);

function Dashboard() {
  const format = useFormat();
  const wide = useWide();
  const areasById = useById('routeAreas');
  const day = useDay(useToday());
  const { pill, other, finder } = useNextAction(day);
  const offersOther = other && (day.calls.length > 0 || !day.closeLock);
  const actions = pill && (
    <>
      {offersOther && <Action variant="secondary" {...other} />}
      <Action {...pill} />
    </>
  );
  const Columns = wide ? Row : Stack;
  return (
    <Screen
      title="Home"
      banner={
        <Greeting
          detail={joined([format.day(day.date), planLine(day, areasById)])}
        />
      }
      footer={!wide && actions}
    >
      <Tiles day={day} />
      <DraftNotices />
      <Prompts />
      <Columns gap="md" align={wide ? 'flex-start' : 'stretch'}>
        <Stack style={wide && styles.half}>
          <TodaysOutlets day={day} />
        </Stack>
        <Stack gap="sm" style={wide && styles.half}>
          {wide && actions && <Row>{actions}</Row>}
          <MenuGrid />
        </Stack>
      </Columns>
      {finder}
    </Screen>
  );
}

export default function HomeScreen() {
  return useHasSynced() ? (
    <Dashboard />
  ) : (
    <Screen title="Home" banner={<Greeting />}>
      <FirstSync />
      <MenuGrid />
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
