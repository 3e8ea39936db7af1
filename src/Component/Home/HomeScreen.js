import Banner from '../../Content/Banner';
import MenuGrid from '../../Content/MenuGrid';
import Screen from '../../Content/Screen';
import SummaryRow from '../../Content/SummaryRow';
import { useDay } from '../../Hooks/useDay.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useToday, useUser } from '../../Hooks/useRecords.js';
import Prompts from './Page/Prompts';
import { MonthTile, SyncTile, TodayTile } from './Page/Tiles';

export default function HomeScreen() {
  const user = useUser();
  const format = useFormat();
  const day = useDay(useToday());
  return (
    <Screen
      title="Home"
      banner={
        <Banner
          greeting="Hello"
          name={user.name}
          detail={format.longDay(day.date)}
        />
      }
    >
      <SummaryRow>
        <TodayTile day={day} />
        <MonthTile />
        <SyncTile />
      </SummaryRow>
      <Prompts />
      <MenuGrid />
    </Screen>
  );
}
