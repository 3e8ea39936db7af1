import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import { useSelector } from 'react-redux';
import {
  isMonth,
  monthEnd,
  monthOf,
  monthStart,
} from '../../../domain/dates/dates.js';
import { BASIS_OPTIONS, periodStart } from '../../../domain/sales/sales.js';
import { readOutlook, runReport } from '../../API/ReportAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import { Grid } from '../../Control/Layout/Layout';
import MonthStepper from '../../Control/Calendar/MonthStepper';
import Segmented from '../../Control/Tabs/Segmented';
import Tabs from '../../Control/Tabs/Tabs';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useSettings, useToday, useUser } from '../../Hooks/useRecords.js';
import { useQuery } from '../../Hooks/useServer.js';
import { selectBasis } from '../../Redux/salesSelectors.js';
import useGoBack from '../../Content/useGoBack';
import TeamField from '../Reports/Page/TeamField';
import { teamName, useHasTeams, useOwnTeam } from '../Reports/teams';
import { reportLink, useOpenLink } from '../Reports/useOpenLink';
import { usePinnedParams } from '../Reports/usePinnedParams';
import Breakdown, { REPORT } from './Achievement/Breakdown';
import { GROUPINGS } from './Achievement/columns';
import Headline from './Achievement/Headline';
import WithoutTarget from './Achievement/WithoutTarget';
import { choicesOf } from './choices';
import Outlook from './Page/Outlook';

const PERIODS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter to date' },
  { value: 'year', label: 'Year to date' },
];
// A row opens this screen again, narrowed to it and broken down further.
const oneRep = (repId, vacantId) => ({
  ...(vacantId ? { vacantId } : { repId }),
  by: 'product',
});
const DRILLS = {
  hierarchy: ({ teamId, personId, vacantId }) =>
    teamId ? { teamId } : oneRep(personId, vacantId),
  rep: row => oneRep(row.repId, row.vacantId),
  product: row => ({ productId: row.productId, by: 'rep' }),
  brand: row => ({ brand: row.brandKey ? row.brand : 'none', by: 'product' }),
  month: row => ({ month: row.month, period: 'month', by: 'rep' }),
};

const among = (options, value, otherwise) =>
  options.some(option => option.value === value) ? value : otherwise;

export default function AchievementScreen({ navigation }) {
  const format = useFormat();
  const today = useToday();
  const isAdmin = useUser().role === 'admin';
  const { yearStartMonth } = useSettings();
  const directory = useDirectory();
  const goBack = useGoBack();
  const open = useOpenLink();

  const ownTeam = useOwnTeam();
  const hasTeams = useHasTeams();
  const thisMonth = monthOf(today);
  const params = usePinnedParams({ month: thisMonth });
  const { teamId, repId, vacantId, productId, brand } = params;
  const basis = among(BASIS_OPTIONS, params.basis, useSelector(selectBasis));
  const month =
    isMonth(params.month) && params.month < thisMonth
      ? params.month
      : thisMonth;
  const period = among(PERIODS, params.period, 'month');
  const first = periodStart(period, month, yearStartMonth);
  const narrowed = {
    hierarchy: repId || vacantId || !hasTeams,
    rep: repId || vacantId,
    product: productId,
    brand:
      productId ||
      brand ||
      !directory.data?.products.some(product => product.brand),
  };
  const groupings = GROUPINGS.filter(({ value }) => !narrowed[value]);
  const by = among(
    groupings,
    params.by,
    among(groupings, 'rep', groupings[0].value),
  );
  const scope = {
    from: monthStart(first),
    to: monthEnd(month),
    teamId,
    repId,
    vacantId,
    productId,
    brand,
    basis,
  };
  const outlook = useQuery(readOutlook, [
    { ...omit(scope, 'from', 'to'), month },
  ]);
  // Smallest target first, so that the reps with none are on the first page.
  const summary = useQuery(runReport, [
    REPORT,
    {
      ...scope,
      by: 'rep',
      sort: 'targetValue',
    },
  ]);

  const {
    userById = {},
    territoryById = {},
    productById = {},
  } = directory.data ? choicesOf(directory.data) : {};
  const whose =
    userById[repId]?.name ??
    (vacantId && `${territoryById[vacantId]?.name ?? 'Territory'} (vacant)`) ??
    teamName(teamId ?? ownTeam, directory.data) ??
    (isAdmin ? 'Company' : 'My team');
  const months =
    first === month
      ? format.month(month)
      : `${format.shortMonth(first)} to ${format.shortMonth(month)}`;

  function drill(row) {
    // One rep's product in one month splits no further here, so it leads to the sales behind it.
    if (groupings.length === 1) open(row.link);
    else navigation.push('Achievement', { ...params, ...DRILLS[by](row) });
  }

  return (
    <Screen
      title="Achievement"
      onBack={
        teamId !== ownTeam || narrowed.rep || productId || brand
          ? goBack
          : undefined
      }
      action={
        isAdmin
          ? {
              icon: 'tray-arrow-up',
              label: 'Upload sales',
              onPress: () => navigation.navigate('Upload', { entity: 'sales' }),
            }
          : undefined
      }
      subtitle={[
        whose,
        productById[productId]?.name ?? (brand === 'none' ? 'No brand' : brand),
        months,
      ]
        .filter(Boolean)
        .join(' · ')}
    >
      <Grid min={340}>
        <Segmented
          hideLabel
          label="Period"
          options={PERIODS}
          value={period}
          onChange={next => navigation.setParams({ period: next })}
        />
        <MonthStepper
          value={month}
          max={thisMonth}
          onChange={next => navigation.setParams({ month: next })}
        />
        <Segmented
          hideLabel
          label="Measured on"
          options={BASIS_OPTIONS}
          value={basis}
          onChange={next => navigation.setParams({ basis: next })}
        />
        {hasTeams && !narrowed.rep && (
          <TeamField
            hideLabel
            value={teamId}
            onChange={next => navigation.setParams({ teamId: next })}
          />
        )}
      </Grid>
      <Loadable {...summary}>
        {({ totals, rows }) => (
          <>
            <Headline totals={totals} today={today} period={scope} />
            <WithoutTarget
              reps={rows.filter(row => row.repId && !row.targetValue)}
              onSet={
                isAdmin &&
                (id => navigation.navigate('Targets', { repId: id, month }))
              }
            />
          </>
        )}
      </Loadable>
      {!summary.error && (
        <>
          <Loadable {...outlook}>{spans => <Outlook {...spans} />}</Loadable>
          <Tabs
            label="Break down by"
            options={groupings}
            value={by}
            onChange={next => navigation.setParams({ by: next })}
          />
          <Breakdown
            key={JSON.stringify([scope, by])}
            {...{ scope, by }}
            onRow={drill}
          />
          <Button
            variant="text"
            icon="chart-box-outline"
            title="Open as a report, to export or print"
            onPress={() => open(reportLink(REPORT, { ...pickBy(scope), by }))}
          />
        </>
      )}
    </Screen>
  );
}
