import { useState } from 'react';
import { isMonth, monthOf, monthStart } from '../../../domain/dates/dates.js';
import { listDispatches, undoStockMove } from '../../API/DispatchesAPI.js';
import DataTable from '../../Content/DataTable';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Empty from '../../Control/Display/Empty';
import { Grid, Stack } from '../../Control/Layout/Layout';
import MonthStepper from '../../Control/Calendar/MonthStepper';
import PickerField from '../../Control/Form/PickerField';
import { confirm } from '../../Control/Overlay/questions';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import DispatchForm, { repOptions } from './Page/DispatchForm';
import StockMoveForm from './Page/StockMoveForm';

const PAGE_SIZE = 50;
const ALL_REPS = { value: '', label: 'All reps' };

function Dispatches({ directory, params, navigation, editing, setEditing }) {
  const format = useFormat();
  const { today } = directory;
  const month = isMonth(params.month) ? params.month : monthOf(today);
  const { repId } = params;
  const [page, setPage] = useState(0);
  const [moving, setMoving] = useState(false);
  const sendUndo = useMutation(undoStockMove);
  const list = useQuery(listDispatches, [
    {
      month,
      repId,
      limit: PAGE_SIZE,
      offset: page * PAGE_SIZE,
    },
  ]);

  const show = next => {
    setPage(0);
    navigation.setParams(next);
  };
  // Shows what was saved, even if it lies outside the filter.
  const done = saved => {
    setEditing(null);
    setMoving(false);
    if (
      saved &&
      (monthOf(saved.date) !== month || (repId && saved.repId !== repId))
    )
      show({ month: monthOf(saved.date), repId: repId && saved.repId });
    else if (page > 0 && list.data.rows.length === 1) setPage(page - 1);
  };

  async function undo({ moveId, kind, date }) {
    const sure = await confirm({
      title: `Undo the ${kind} of ${format.date(date)}?`,
      message: 'Every product in it goes back to the rep who had it.',
      confirmLabel: 'Undo',
      danger: true,
    });
    if (!sure) return;
    await sendUndo(moveId);
    setPage(0);
    toast(`The ${kind} was undone`);
  }

  const columns = [
    { key: 'product', label: 'Product' },
    { key: 'rep', label: 'Rep' },
    { key: 'date', label: 'Date', format: format.date },
    { key: 'reference', label: 'Reference', format: text => text || null },
    { key: 'qty', label: 'Quantity', numeric: true, format: format.number },
  ].map(column => ({ ...column, sortable: false }));

  return (
    <>
      <Grid min={280}>
        <PickerField
          hideLabel
          label="Rep"
          options={[ALL_REPS, ...repOptions(directory.users)]}
          value={repId ?? ''}
          onChange={id => show({ repId: id || undefined })}
        />
        <Stack>
          <MonthStepper
            value={month}
            onChange={next => show({ month: next })}
          />
        </Stack>
        <Stack>
          <Button
            variant="secondary"
            icon="swap-horizontal"
            title="Return or hand over stock"
            onPress={() => setMoving(true)}
          />
        </Stack>
      </Grid>
      <Loadable {...list}>
        {({ rows, count, qty }) => (
          <DataTable
            {...{ columns, rows, count, page }}
            label="Dispatches"
            totals={{ qty }}
            keyOf={row => row.id}
            pageSize={PAGE_SIZE}
            onPage={setPage}
            onRowPress={row =>
              row.moveId ? undo(row).catch(toastFailure) : setEditing(row)
            }
            empty={
              <Empty
                icon="truck-delivery-outline"
                title={`No dispatches in ${format.month(month)}`}
                message="Add the samples sent to a rep, or upload a list of them."
                action={{
                  label: 'Upload dispatches',
                  onPress: () =>
                    navigation.navigate('Upload', { entity: 'dispatches' }),
                }}
              />
            }
          />
        )}
      </Loadable>
      {moving && (
        <StockMoveForm
          {...{ directory, repId }}
          onDone={done}
          onClose={() => setMoving(false)}
        />
      )}
      {editing && (
        <DispatchForm
          directory={directory}
          dispatch={{
            repId,
            date: month === monthOf(today) ? today : monthStart(month),
            ...editing,
          }}
          onDone={done}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

export default function DispatchesScreen({ navigation, route }) {
  const directory = useDirectory();
  const [editing, setEditing] = useState(null);
  return (
    <Screen
      title="Sample dispatches"
      action={{
        icon: 'file-upload-outline',
        label: 'Upload a list',
        onPress: () => navigation.navigate('Upload', { entity: 'dispatches' }),
      }}
      floating={{
        label: 'Add dispatch',
        icon: 'plus',
        onPress: () => setEditing({}),
      }}
    >
      <Loadable {...directory}>
        {data => (
          <Dispatches
            {...{ navigation, editing, setEditing }}
            directory={data}
            params={route.params ?? {}}
          />
        )}
      </Loadable>
    </Screen>
  );
}
