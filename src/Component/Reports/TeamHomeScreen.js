import { useDispatch } from 'react-redux';
import { namedPeriods } from '../../../domain/dates/periods.js';
import { readPeriod, readToday } from '../../API/ReportAPI.js';
import Banner from '../../Content/Banner';
import Loadable from '../../Content/Loadable';
import MenuGrid from '../../Content/MenuGrid';
import Screen from '../../Content/Screen';
import { readClock } from '../../Controller/ClockController.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useSettings, useToday, useUser } from '../../Hooks/useRecords.js';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useQuery } from '../../Hooks/useServer.js';
import { useWide } from '../../Themes/theme';
import { joined } from '../Day/words';
import { greetingAt } from '../Home/greeting';
import Dashboard, { PERIODS } from './Home/Dashboard';
import FirstSteps from './Home/FirstSteps';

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
  const now = useQuery(readToday);
  const period = useQuery(readPeriod, [
    namedPeriods(today, yearStartMonth)[chosen],
  ]);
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
      {now.error ? (
        <Loadable {...now} />
      ) : reps === 0 ? (
        <FirstSteps role={user.role} directory={directory} />
      ) : (
        <Dashboard
          {...{ period, chosen }}
          now={now.data}
          onChoose={name => navigation.setParams({ period: name })}
        />
      )}
      {!wide && <MenuGrid />}
    </Screen>
  );
}
