import { useDispatch } from 'react-redux';
import { namedPeriods } from '../../../domain/periods.js';
import { readPeriod, readToday } from '../../API/ReportAPI.js';
import Banner from '../../Content/Banner';
import Loadable from '../../Content/Loadable';
import MenuGrid from '../../Content/MenuGrid';
import Screen from '../../Content/Screen';
import ChipGroup from '../../Control/ChipGroup';
import { readClock } from '../../Controller/ClockController.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useSettings, useToday, useUser } from '../../Hooks/useRecords.js';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useRemote } from '../../Hooks/useRemote.js';
import { useWide } from '../../Themes/theme';
import { joined } from '../Day/words';
import { greetingAt } from '../Home/greeting';
import Attention from './Home/Attention';
import Figures from './Home/Figures';
import FirstSteps from './Home/FirstSteps';
import Ranking from './Home/Ranking';
import Reporting from './Home/Reporting';
import Trends from './Home/Trends';
import Columns from './Items/Columns';

const PERIODS = ['This month', 'Last month', 'This quarter', 'This year'];

function Dashboard({ now, period, chosen, onChoose }) {
  const wide = useWide();
  const { data } = period;
  const figures = (
    <>
      <ChipGroup
        scroll
        hideLabel
        label="Period"
        options={PERIODS.map(name => ({ value: name, label: name }))}
        value={chosen}
        onChange={onChoose}
      />
      <Loadable {...period}>{() => <Figures {...data} />}</Loadable>
    </>
  );
  const reporting = <Reporting days={now.days} />;
  const attention = <Attention {...now.attention} />;
  const details = data && (
    <>
      <Trends {...data} />
      <Ranking {...data} />
    </>
  );
  return wide ? (
    <>
      {figures}
      <Columns
        main={details}
        side={
          <>
            {reporting}
            {attention}
          </>
        }
      />
    </>
  ) : (
    <>
      {reporting}
      {figures}
      {attention}
      {details}
    </>
  );
}

export default function TeamHomeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const user = useUser();
  const today = useToday();
  const wide = useWide();
  const { companyName, yearStartMonth } = useSettings();
  const directory = useDirectory().data;

  const chosen =
    PERIODS.find(name => name === route.params?.period) ?? PERIODS[0];
  const now = useRemote(readToday);
  const period = useRemote(
    readPeriod,
    namedPeriods(today, yearStartMonth)[chosen],
  );
  const reps = now.data?.reps;

  return (
    <Screen
      title={companyName}
      onRefresh={() => Promise.all([now.reload(), period.reload()])}
      banner={
        <Banner
          greeting={greetingAt(dispatch(readClock()))}
          name={user.name}
          detail={joined([
            format.longDay(today),
            reps && format.count(reps, 'rep'),
          ])}
        />
      }
    >
      <Loadable {...now}>
        {() =>
          reps === 0 ? (
            <FirstSteps role={user.role} directory={directory} />
          ) : (
            <Dashboard
              {...{ period, chosen }}
              now={now.data}
              onChoose={name => navigation.setParams({ period: name })}
            />
          )
        }
      </Loadable>
      {!wide && <MenuGrid />}
    </Screen>
  );
}
