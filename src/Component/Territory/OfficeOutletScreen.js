import keyBy from 'lodash/keyBy.js';
import { isDate } from '../../../domain/dates/dates.js';
import { fetchOutlet, updateOutlet } from '../../API/OutletAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Notice from '../../Control/Display/Notice';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useUser } from '../../Hooks/useRecords.js';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import { periodName } from '../Reports/words';
import OutletView from './Page/OutletView';
import PeriodVisits from './Page/PeriodVisits';

// What OutletView shows instead when the outlet is opened from a report, which gives its period.
function withinPeriod({ outlet, visits: all }, period, onClear) {
  const visits = all.filter(
    ({ date }) => period.from <= date && date <= period.to,
  );
  return {
    visits,
    periodName: period.name,
    summary: <PeriodVisits {...{ outlet, visits, period }} />,
    notice: (
      <Notice
        tone="info"
        icon="calendar-range"
        message={`Visits, orders, samples and ${outlet.type === 'doctor' ? 'audits' : 'monthly sales'} are for ${period.name}.`}
        action={{ label: 'Show all dates', onPress: onClear }}
      />
    ),
  };
}

export default function OfficeOutletScreen({ navigation, route }) {
  const { outletId, from, to } = route.params;
  const format = useFormat();
  const update = useMutation(updateOutlet, { awaitRefetch: true });
  const isAdmin = useUser().role === 'admin';
  const directory = useDirectory();
  const period = isDate(from) && isDate(to) && { from, to };
  const detail = useQuery(
    fetchOutlet,
    period ? [outletId, period] : [outletId],
  );

  if (!detail.data || !directory.data) {
    return (
      <Screen title="Outlet">
        <Loadable {...(detail.data ? directory : detail)} />
      </Screen>
    );
  }
  return (
    <OutletView
      {...detail.data}
      {...(period &&
        withinPeriod(
          detail.data,
          { ...period, name: periodName(period, format) },
          () => navigation.setParams({ from: undefined, to: undefined }),
        ))}
      products={keyBy(directory.data.products, 'id')}
      onChange={isAdmin && (change => update(outletId, change))}
    />
  );
}
