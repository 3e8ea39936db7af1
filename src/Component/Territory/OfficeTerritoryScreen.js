import xorBy from 'lodash/xorBy.js';
import { useEffect, useState } from 'react';
import { PAGE_SIZE } from '../../../domain/outlets/territory.js';
import { fetchOutlets, fetchSummary } from '../../API/OutletAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useUser } from '../../Hooks/useRecords.js';
import { useQuery } from '../../Hooks/useServer.js';
import { useWide } from '../../Themes/theme';
import Tick from './Items/Tick';
import ExportSheet from './Page/ExportSheet';
import OutletTable from './Page/OutletTable';
import SelectionBar from './Page/SelectionBar';
import TerritoryView from './Page/TerritoryView';
import useView from './useView';

const TYPING_PAUSE_MS = 200;

function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

// State that goes back to `initial` whenever `key` changes.
function useStateFor(key, initial) {
  const [state, setState] = useState({ key, value: initial });
  if (state.key !== key) setState({ key, value: initial });
  return [
    state.key === key ? state.value : initial,
    value => setState({ key, value }),
  ];
}

function Browser({ navigation, territories }) {
  const isAdmin = useUser().role === 'admin';
  const view = useView(territories, { pagesAll: true, allByDefault: isAdmin });
  const q = useSettled(view.q);
  const query = view.query && { ...view.query, q };
  const key = JSON.stringify(query);
  const [page, setPage] = useStateFor(key, 0);
  const [selected, setSelected] = useState([]);
  const [exporting, setExporting] = useState(false);
  const wide = useWide();

  const summary = useQuery(fetchSummary, [view.territory?.id]);
  const list = useQuery(
    fetchOutlets,
    [{ ...query, offset: page * PAGE_SIZE }],
    { skip: !query },
  );
  // The last answer stays while a new search or order loads, so that the list does not blink.
  const [isResorted, setResorted] = useStateFor(
    JSON.stringify([view.territory?.id, view.tab, view.filters]),
    false,
  );
  const shown =
    list.data ??
    ((view.q || isResorted) && !list.error ? list.previous : undefined);

  const sortBy = column => {
    setResorted(true);
    view.change({
      sort: column.key,
      order: column.descending ? 'desc' : undefined,
    });
  };

  const changed = () => {
    setSelected([]);
    setPage(0);
  };

  const checkbox = outlet => (
    <Tick
      label={`Select ${outlet.name}`}
      checked={selected.some(({ id }) => id === outlet.id)}
      onPress={() => setSelected(xorBy(selected, [outlet], 'id'))}
    />
  );

  return (
    <TerritoryView
      title={isAdmin ? 'Outlets' : undefined}
      view={view}
      territories={territories}
      summary={summary}
      list={{ ...list, data: shown }}
      paging={{ page, pageSize: PAGE_SIZE, onPage: setPage }}
      canAdd={isAdmin}
      actionOf={isAdmin ? checkbox : undefined}
      action={
        view.tab === 'route'
          ? undefined
          : {
              icon: 'download-outline',
              label: 'Export',
              onPress: () => setExporting(true),
            }
      }
      renderTable={
        wide
          ? table => (
              <OutletTable
                {...table}
                {...{ view, selected }}
                onSelect={isAdmin && setSelected}
                onSort={sortBy}
              />
            )
          : undefined
      }
      footer={
        selected.length > 0 && (
          <SelectionBar
            selected={selected}
            territoryId={view.territory?.id}
            pageRows={shown?.rows ?? []}
            onSelect={setSelected}
            onChanged={changed}
          />
        )
      }
      noTerritory={
        isAdmin
          ? {
              title: 'There are no territories yet',
              message: 'Outlets belong to the areas of a territory.',
              action: {
                label: 'Open Territories',
                onPress: () => navigation.navigate('Territories'),
              },
            }
          : {
              title: 'Your reps have no territory yet',
              message: 'An admin gives territories to reps.',
            }
      }
    >
      {exporting && (
        <ExportSheet
          query={query}
          count={list.data?.count}
          onClose={() => setExporting(false)}
        />
      )}
    </TerritoryView>
  );
}

export default function OfficeTerritoryScreen({ navigation }) {
  const directory = useDirectory();
  return directory.data ? (
    <Browser navigation={navigation} territories={directory.data.territories} />
  ) : (
    <Screen title="Territory">
      <Loadable {...directory} />
    </Screen>
  );
}
