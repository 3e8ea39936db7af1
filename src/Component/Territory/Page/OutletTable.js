import differenceBy from 'lodash/differenceBy.js';
import unionBy from 'lodash/unionBy.js';
import DataTable from '../../../Content/DataTable';
import Pill from '../../../Control/Display/Pill';
import { Row } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import Tick from '../Items/Tick';
import { kindOf, visitsPill } from '../words';

// A page of outlets on a desktop. A column's key is the name of its sort.
export default function OutletTable({
  view,
  rows,
  count,
  labels,
  paging,
  actionOf,
  selected,
  onSelect,
  onSort,
  onOpen,
}) {
  const format = useFormat();
  const { tab, namesOnly } = view;
  const allTicked = differenceBy(rows, selected, 'id').length === 0;

  const columns = [
    onSelect && {
      key: 'tick',
      label: 'Select',
      width: 44,
      render: actionOf,
      control: (
        <Tick
          label="Select all on this page"
          checked={allTicked}
          onPress={() =>
            onSelect((allTicked ? differenceBy : unionBy)(selected, rows, 'id'))
          }
        />
      ),
    },
    {
      key: 'name',
      label: 'Name',
      width: 190,
      render: ({ id }) => labels.get(id),
    },
    tab === 'doctors' && { key: 'speciality', label: 'Speciality' },
    tab === 'doctors' && { key: 'visitClass', label: 'Class', width: 68 },
    tab === 'stockists' && { key: 'speciality', label: 'Type', render: kindOf },
    { key: 'area', label: 'Area', render: row => row.areaName },
    namesOnly && {
      key: 'territory',
      label: 'Territory',
      render: row => row.territoryName,
    },
    { key: 'code', label: 'Code', width: 80 },
    {
      key: 'lastVisit',
      label: 'Last visit',
      width: 100,
      sortable: !namesOnly,
      render: ({ progress }) =>
        progress.lastVisit ? format.ago(progress.lastVisit) : 'Never seen',
    },
    {
      key: 'visits',
      label: 'This month',
      sortable: !namesOnly,
      render: ({ retired, progress }) => (
        <Row>
          <Pill {...(retired ? { label: 'Retired' } : visitsPill(progress))} />
        </Row>
      ),
    },
  ].filter(Boolean);

  return (
    <DataTable
      label="Outlets"
      {...{ columns, rows, count, ...paging }}
      keyOf={row => row.id}
      sort={{ key: view.sort, descending: view.descending }}
      onSort={onSort}
      onRowPress={onOpen}
    />
  );
}
