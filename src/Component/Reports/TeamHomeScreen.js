import { useDispatch } from 'react-redux';
import { isDate } from '../../../domain/dates/dates.js';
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
import { teamName, useOwnTeam } from './teams';
import { LinkedTeam } from './useOpenLink';

export default function TeamHomeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const user = useUser();
  const today = useToday();
  const wide = useWide();
  const { companyName, yearStartMonth } = useSettings();
  const directory = useDirectory().data;

  const chosen =
    Object.keys(PERIODS).find(name => name === route.params?.period) ??
    'This month';
  const ownTeam = useOwnTeam();
  const teamId = route.params?.teamId ?? ownTeam;
  const presets = namedPeriods(today, yearStartMonth);
  const { from, to } = route.params ?? {};
  const dates = isDate(from) && isDate(to) ? { from, to } : presets[chosen];
  const now = useQuery(readToday, [{ teamId }]);
  const period = useQuery(readPeriod, [
    { ...dates, span: PERIODS[chosen], teamId },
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
            teamId !== ownTeam && teamName(teamId, directory),
            reps && format.count(reps, 'rep'),
          ])}
        />
      }
    >
      {now.error ? (
        <Loadable {...now} />
      ) : reps === 0 && teamId === ownTeam ? (
        <FirstSteps role={user.role} directory={directory} />
      ) : (
        <LinkedTeam value={teamId}>
          <Dashboard
            {...{ period, chosen, dates, presets, teamId }}
            now={now.data}
            onChange={navigation.setParams}
          />
        </LinkedTeam>
      )}
      {!wide && <MenuGrid />}
    </Screen>
  );
}
