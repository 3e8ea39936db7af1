import { useEffect, useState } from 'react';
import { isDate } from '../../../domain/dates/dates.js';
import { fillPeriod, periodFault } from '../../../domain/dates/periods.js';
import { runReport } from '../../API/ReportAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import TabbedScreen from '../../Content/TabbedScreen';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import Notice from '../../Control/Display/Notice';
import Text from '../../Control/Display/Text';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useToday } from '../../Hooks/useRecords.js';
import { useQuery } from '../../Hooks/useServer.js';
import { useWide } from '../../Themes/theme';
import { joined } from '../Day/words';
import Stale from './Items/Stale';
import Definition from './Page/Definition';
import DrillFilters from './Page/DrillFilters';
import Filters from './Page/Filters';
import Results from './Page/Results';
import { usePrint } from './usePrint';
import { teamName, useOwnTeam } from './teams';
import { usePinnedParams } from './usePinnedParams';
import { periodName, REPORT_ICONS } from './words';

const UNSORTED = { sort: undefined, descending: undefined };

function NoRows({ report, today, change }) {
  const yearBack = `${today.slice(0, 4) - 1}${today.slice(4, 8)}01`;
  return (
    <Card>
      <Empty
        icon={REPORT_ICONS[report.name]}
        title="Nothing for these filters"
        message={report.whenEmpty}
        action={
          report.from > yearBack && {
            label: 'Look at the last 12 months',
            onPress: () => change({ from: yearBack, to: today }),
          }
        }
      />
    </Card>
  );
}

export default function ReportScreen({ navigation, route }) {
  const format = useFormat();
  const today = useToday();
  const directory = useDirectory().data;
  const wide = useWide();
  // Kept when a tablet is turned, or the page number would mean other rows.
  const [pageSize] = useState(wide ? 50 : 20);

  const period = fillPeriod(
    {
      from: isDate(route.params.from) ? route.params.from : null,
      to: isDate(route.params.to) ? route.params.to : null,
    },
    today,
  );
  const {
    name,
    page: pageParam,
    ...params
  } = usePinnedParams(route.params.name === 'phone-sync' ? {} : period);
  const ownTeam = useOwnTeam();

  const page = Math.max(0, (parseInt(pageParam, 10) || 1) - 1);
  const result = useQuery(runReport, [
    name,
    {
      ...params,
      limit: pageSize,
      offset: page * pageSize,
    },
  ]);
  const last = result.previous?.name === name ? result.previous : undefined;
  const printer = usePrint(name, params);
  const report = printer.printed ?? result.data ?? last;

  const nameIn = (list, id) =>
    directory?.[list].find(entry => entry.id === id)?.name;
  const summary = joined([
    report?.undated
      ? 'As of now'
      : !periodFault(period) && periodName(period, format),
    nameIn('users', params.repId) ??
      teamName(params.teamId ?? ownTeam, directory),
    nameIn('territories', params.territoryId),
  ]);
  const change = next => navigation.setParams({ page: undefined, ...next });
  const toPage = next => change({ page: next ? String(next + 1) : undefined });
  const refused = result.error?.status === 400;

  // A bookmark can name a page that the report no longer has.
  const pastEnd = page > 0 && result.data?.rows.length === 0;
  useEffect(() => {
    if (pastEnd) navigation.setParams({ page: undefined });
  }, [pastEnd, navigation]);

  if (result.error?.status === 404) {
    return (
      <Screen title="Report">
        <Empty
          icon="chart-box-outline"
          title="There is no such report"
          message="The address may be mistyped."
          action={{
            label: 'See all reports',
            onPress: () => navigation.replace('Reports'),
          }}
        />
      </Screen>
    );
  }

  return (
    <TabbedScreen
      title={report?.title ?? 'Report'}
      subtitle={summary}
      onRefresh={result.reload}
      tabs={
        report?.groupings.length > 1 && {
          label: 'Group by',
          value: params.by ?? report.groupings[0].value,
          options: report.groupings.map(({ value, label }) => ({
            value,
            label: wide ? `By ${label.toLowerCase()}` : label,
          })),
          onChange: by => change({ by, ...UNSORTED }),
        }
      }
    >
      <Filters
        {...{ period, params, directory, summary }}
        undated={report?.undated}
        onChange={change}
      />
      {refused ? (
        <Notice
          tone="danger"
          message={result.error.message}
          action={{
            label: 'Reset filters',
            onPress: () => navigation.replaceParams({ name }),
          }}
        />
      ) : (
        <Loadable {...result} data={report}>
          {() => (
            <>
              <DrillFilters
                report={report}
                params={params}
                onChange={next => change({ ...next, ...UNSORTED })}
              />
              {report.note ? <Text variant="detail">{report.note}</Text> : null}
              {report.count === 0 ? (
                <>
                  <NoRows {...{ report, today, change }} />
                  <Definition text={report.definition} />
                </>
              ) : (
                <Stale when={result.loading}>
                  <Results
                    {...{ report, printer, page, pageSize }}
                    query={params}
                    onPage={toPage}
                    onSort={({ key, descending }) =>
                      change({ sort: key, descending: String(descending) })
                    }
                  />
                </Stale>
              )}
            </>
          )}
        </Loadable>
      )}
    </TabbedScreen>
  );
}
