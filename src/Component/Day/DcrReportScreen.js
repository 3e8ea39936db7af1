import { useMemo } from 'react';
import { monthOf, monthStart } from '../../../domain/dates/dates.js';
import { dayRange } from '../../../domain/days/dayRanges.js';
import LeftOut from '../../Content/LeftOut';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import StatTile from '../../Content/StatTile';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import { Grid, Row, Stack } from '../../Control/Layout/Layout';
import Segmented from '../../Control/Tabs/Segmented';
import { toastFailure } from '../../Control/Overlay/toast';
import { useFormat } from '../../Hooks/useFormat.js';
import {
  useById,
  useKnownAreas,
  useSettings,
  useToday,
} from '../../Hooks/useRecords.js';
import { useServices } from '../../Hooks/useServices.js';
import { useWide } from '../../Themes/theme';
import { afterFirstSync } from './Page/FirstSync';
import RangePicker from './Page/RangePicker';
import ReportRows from './Page/ReportRows';
import { callTable, dayTable, toCsv } from './reportTables.js';
import { useDaysBetween } from './useDaysBetween';

const KINDS = [
  { value: 'days', label: 'Days' },
  { value: 'calls', label: 'Calls' },
];

function Tiles({ figures, min }) {
  const entries = Object.entries(figures);
  const share = useWide() && { flex: entries.length * min };
  return (
    <Grid min={min} gap="sm" style={share}>
      {entries.map(([label, value]) => (
        <StatTile key={label} label={label} value={value} />
      ))}
    </Grid>
  );
}

function Report({ days, kind, fileName, onKind }) {
  const format = useFormat();
  const { device } = useServices();
  const { timeZone } = useSettings();
  const productsById = useById('products');
  const areasById = useKnownAreas();
  const byDay = useMemo(() => dayTable(days), [days]);
  const table = useMemo(
    () =>
      kind === 'days'
        ? byDay
        : callTable(days, { productsById, areasById, timeZone }),
    [kind, byDay, days, productsById, areasById, timeZone],
  );
  const { totals } = byDay;
  const tiles = {
    Doctors: totals.doctorCalls,
    Chemists: totals.chemistCalls,
    Stockists: totals.stockistCalls,
    'Field days': totals.fieldDays,
    'Call average': format.average(totals.callAverage),
    Samples: totals.samples,
  };
  // Money needs more width than a third of a phone.
  const wideTiles = {
    Orders: format.wholeMoney(totals.orderValue),
    Distance: `${format.number(totals.km)} km`,
  };
  const Groups = useWide() ? Row : Stack;
  const save = async () => device.files.saveText(fileName, toCsv(table));

  return (
    <>
      <LeftOut count={totals.refused} noun="call" />
      <Groups gap="sm" align="stretch">
        <Tiles figures={tiles} min={100} />
        <Tiles figures={wideTiles} min={140} />
      </Groups>
      <Row>
        <Segmented
          grow
          hideLabel
          label="Rows"
          options={KINDS}
          value={kind}
          onChange={onKind}
        />
        <Button
          variant="secondary"
          icon="download"
          title="Export CSV"
          disabled={!table.rows.length}
          onPress={() => save().catch(toastFailure)}
        />
      </Row>
      {table.rows.length ? (
        <ReportRows key={fileName} kind={kind} table={table} />
      ) : (
        <Card flush>
          <Empty
            icon="clipboard-text-outline"
            title="Nothing was reported in this period"
            message="Choose other dates."
          />
        </Card>
      )}
    </>
  );
}

function DcrReportScreen({ navigation, route: { params } }) {
  const today = useToday();
  const { from, to } = dayRange.safeParse({
    from: params?.from,
    to: params?.to ?? params?.from,
  }).data ?? { from: monthStart(monthOf(today)), to: today };
  const chosen = KINDS.find(({ value }) => value === params?.by)?.value;
  const kind = chosen ?? (from === to ? 'calls' : 'days');
  const query = useDaysBetween(from, to);
  return (
    <Screen title="DCR report">
      <RangePicker
        from={from}
        to={to}
        onChange={range => navigation.setParams(range)}
      />
      <Loadable {...query}>
        {days => (
          <Report
            days={days}
            kind={kind}
            fileName={`dcr-${kind}-${from}-to-${to}.csv`}
            onKind={by => navigation.setParams({ by })}
          />
        )}
      </Loadable>
    </Screen>
  );
}

export default afterFirstSync('DCR report', DcrReportScreen);
