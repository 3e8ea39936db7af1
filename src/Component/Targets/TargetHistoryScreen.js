import { useState } from 'react';
import { fetchHistory } from '../../API/TargetsAPI.js';
import DataTable from '../../Content/DataTable';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Display/Empty';
import { Grid } from '../../Control/Layout/Layout';
import PickerField from '../../Control/Form/PickerField';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useQuery } from '../../Hooks/useServer.js';
import { cellColumns, choicesOf, describeAmounts } from './choices';

const PAGE_SIZE = 50;

function columnsOf(choices, format) {
  const amounts = (qty, value) =>
    describeAmounts(qty === null ? null : { qty, value }, format);
  return [
    ...cellColumns(choices, format),
    {
      key: 'oldQty',
      label: 'Before',
      numeric: true,
      width: 140,
      render: row => amounts(row.oldQty, row.oldValue),
    },
    {
      key: 'newQty',
      label: 'After',
      numeric: true,
      width: 140,
      render: row => amounts(row.newQty, row.newValue),
    },
    {
      key: 'userId',
      label: 'Changed by',
      format: id => choices.userById[id]?.name,
    },
    { key: 'at', label: 'When', format: format.instant },
  ].map(column => ({ ...column, sortable: false }));
}

export default function TargetHistoryScreen({ navigation, route }) {
  const { repId, territoryId, productId } = route.params ?? {};
  const format = useFormat();
  const directory = useDirectory();
  const [page, setPage] = useState(0);
  const history = useQuery(fetchHistory, [
    {
      repId,
      territoryId,
      productId,
      limit: PAGE_SIZE,
      offset: page * PAGE_SIZE,
    },
  ]);

  const filter = (name, label, options, value) => (
    <PickerField
      grow
      label={label}
      options={[{ value: '', label: 'All' }, ...options]}
      value={value ?? ''}
      onChange={id => {
        setPage(0);
        navigation.setParams({ [name]: id || undefined });
      }}
    />
  );

  return (
    <Screen title="Target history">
      <Loadable {...directory}>
        {data => (
          <>
            <Grid min={160}>
              {filter('repId', 'Rep', choicesOf(data).reps, repId)}
              {filter(
                'territoryId',
                'Territory',
                choicesOf(data).territories,
                territoryId,
              )}
              {filter(
                'productId',
                'Product',
                choicesOf(data).products,
                productId,
              )}
            </Grid>
            <Loadable {...history}>
              {({ rows, count }) => (
                <DataTable
                  label="Changes, newest first"
                  columns={columnsOf(choicesOf(data), format)}
                  {...{ rows, count, page }}
                  pageSize={PAGE_SIZE}
                  onPage={setPage}
                  empty={
                    <Empty
                      icon="history"
                      title="No changes yet"
                      message="Every target that an admin saves or uploads is listed here."
                    />
                  }
                />
              )}
            </Loadable>
          </>
        )}
      </Loadable>
    </Screen>
  );
}
