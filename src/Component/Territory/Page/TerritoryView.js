import { useNavigation } from '@react-navigation/native';
import sum from 'lodash/sum.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { listedLabels } from '../../../../domain/values/labels.js';
import {
  createOutletSearch,
  sortByName,
} from '../../../../domain/values/search.js';
import Loadable from '../../../Content/Loadable';
import Pager from '../../../Content/Pager';
import Screen from '../../../Content/Screen';
import TabbedScreen from '../../../Content/TabbedScreen';
import Chip from '../../../Control/Button/Chip';
import Empty from '../../../Control/Display/Empty';
import { Row } from '../../../Control/Layout/Layout';
import List from '../../../Control/List/List';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import AreaRow from '../Items/AreaRow';
import OutletRow from '../Items/OutletRow';
import { joined, TABS } from '../words';
import NothingFound from './NothingFound';
import SharedStockists from './SharedStockists';
import Toolbar from './Toolbar';

// What follows the outlets of the open area: their loading, their absence or their pager.
const AREA_FOOT = { id: 'foot', kind: 'foot' };

const routeItems = (areas, openId, rows) =>
  areas.flatMap(area => [
    { id: area.id, kind: 'area', area },
    ...(area.id === openId ? [...rows, AREA_FOOT] : []),
  ]);

// The stockists of other territories that belong under the list. They have no area or visits to filter by.
function sharedIn({ tab, q, filters }, stockists = []) {
  if (
    !['stockists', 'route'].includes(tab) ||
    Object.values(filters).some(Boolean)
  )
    return [];
  const serving = sortByName(stockists.filter(one => !one.retired));
  return createOutletSearch(serving, one => one.territoryName)(q ?? '');
}

// The territory as every role sees it. `summary` and `list` are as useQuery gives them, `view` as useView does.
// `renderTable` draws a tab's outlets as a table instead of a list.
export default function TerritoryView({
  title = 'Territory',
  view,
  territories,
  summary,
  list,
  paging,
  canAdd,
  actionOf,
  action,
  renderTable,
  footer,
  noTerritory,
  children,
}) {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { counts, areas = [], reps = [] } = summary.data ?? {};
  const { rows = [], count = 0 } = list.data ?? {};
  const labels = useMemo(() => listedLabels(rows), [rows]);
  const { tab, filters, showsAreas, territory } = view;
  const isBare = counts && sum(Object.values(counts)) === 0;
  const mixesTerritories = !territory && territories.length > 1;

  // A different list starts at its top.
  const scroller = useRef(null);
  const asked = JSON.stringify([view.query, paging?.page]);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [asked]);

  const route = useRef(null);
  const todays = areas.filter(area => area.nextPlanned === today);
  // An area's place in the list is known only once the one that was open has closed.
  const [wanted, setWanted] = useState(null);
  useEffect(() => {
    if (!wanted || wanted.id !== filters.areaId || list.loading) return;
    setWanted(null);
    route.current?.scrollToIndex({ index: wanted.index });
  }, [wanted, filters.areaId, list.loading]);

  const shortcuts = todays.length > 0 && (
    <Row wrap gap={0}>
      {todays.map(area => (
        <Chip
          key={area.id}
          icon="calendar-outline"
          label={`Today: ${area.name}`}
          onPress={() => {
            view.change({ open: area.id });
            setWanted({ id: area.id, index: areas.indexOf(area) });
          }}
        />
      ))}
    </Row>
  );

  const add = name =>
    navigation.navigate('OutletForm', {
      type: TABS[tab].type,
      areaId: filters.areaId,
      territoryId: territory?.id,
      name,
    });

  if (territories.length === 0 && (isBare || !counts)) {
    return (
      <Screen title={title}>
        <Empty icon="map-marker-off-outline" {...noTerritory} />
      </Screen>
    );
  }

  const pager = paging && <Pager {...paging} count={count} />;
  const nothing = (
    <NothingFound
      view={view}
      isBare={isBare}
      onAdd={canAdd && add}
      canWiden={territories.length > 1}
    />
  );

  const openOutlet = ({ id }) =>
    navigation.navigate('Outlet', { outletId: id });

  function renderItem(item) {
    if (item.kind === 'area') {
      const open = item.id === filters.areaId;
      return (
        <AreaRow
          area={item.area}
          open={open}
          showTerritory={mixesTerritories}
          onPress={() => view.change({ open: open ? undefined : item.id })}
        />
      );
    }
    if (item.kind === 'foot') {
      return (
        <Loadable {...list}>
          {count === 0 ? (
            <Text variant="detail" align="center">
              No outlets in this area yet.
            </Text>
          ) : (
            pager
          )}
        </Loadable>
      );
    }
    return (
      <OutletRow
        outlet={item}
        label={labels.get(item.id)}
        inArea={showsAreas}
        isVisiting={showsAreas && item.routeAreaId !== filters.areaId}
        showTerritory={mixesTerritories}
        action={actionOf?.(item)}
        onPress={() => openOutlet(item)}
      />
    );
  }

  const tabs = view.tabs.map(value => ({
    value,
    label: TABS[value].label,
    count: counts && format.number(counts[value] ?? areas.length),
  }));
  const shared = sharedIn(view, summary.data?.sharedStockists);
  const table =
    tab !== 'route' &&
    count > 0 &&
    renderTable?.({
      rows,
      count,
      labels,
      paging,
      actionOf,
      onOpen: openOutlet,
    });
  const isNarrowed = Boolean(view.q) || Object.values(filters).some(Boolean);

  return (
    <TabbedScreen
      title={title}
      subtitle={joined([territory?.name, reps.join(', ')])}
      scroll={false}
      tabs={{
        label: 'Territory',
        options: tabs,
        value: tab,
        onChange: next => view.change({ tab: next }),
      }}
      action={action}
      footer={footer}
      floating={
        canAdd &&
        !footer &&
        !isBare && {
          label: `Add ${TABS[tab].one}`,
          icon: 'plus',
          onPress: () => add(),
        }
      }
    >
      <Toolbar view={view} territories={territories} summary={summary.data} />
      <Loadable {...summary}>
        {showsAreas ? (
          <List
            ref={route}
            key={`route ${territory?.id}`}
            data={routeItems(areas, filters.areaId, rows)}
            renderItem={renderItem}
            getItemType={item => item.kind}
            header={isBare ? nothing : shortcuts}
          />
        ) : (
          <Loadable {...list}>
            <List
              ref={scroller}
              data={table ? [] : rows}
              renderItem={renderItem}
              header={
                isNarrowed &&
                count > 0 && (
                  <Text variant="detail" aria-live="polite">
                    {`${format.count(count, TABS[tab].one)} found`}
                  </Text>
                )
              }
              footer={
                <>
                  {table || pager}
                  {shared.length > 0 && <SharedStockists stockists={shared} />}
                </>
              }
              empty={table || shared.length ? undefined : nothing}
            />
          </Loadable>
        )}
      </Loadable>
      {children}
    </TabbedScreen>
  );
}
