import { cellKey } from '../../../../domain/targets/targets.js';
import DataTable from '../../../Content/DataTable';
import Button from '../../../Control/Button/Button';
import Sheet from '../../../Control/Overlay/Sheet';
import { useFormat } from '../../../Hooks/useFormat.js';
import { cellColumns, describeAmounts } from '../choices';

export default function ClashSheet({ draft, choices }) {
  const format = useFormat();
  const rows = draft.clashes.map(cell => ({
    ...cell,
    theirs: describeAmounts(cell.current, format),
    mine: describeAmounts(draft.edits.get(cellKey(cell))?.after, format),
    author:
      cell.changedBy && `${cell.changedBy}, ${format.instant(cell.changedAt)}`,
  }));
  return (
    <Sheet
      width={920}
      title={`Someone else changed ${format.count(rows.length, 'target')} first`}
      subtitle="Nothing is saved yet. Your other changes are saved whichever you choose."
      onClose={draft.dismiss}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            title="Keep theirs"
            onPress={() => draft.settle(true)}
          />
          <Button grow title="Use mine" onPress={() => draft.settle(false)} />
        </>
      }
    >
      <DataTable
        label="Changed by both"
        pageSize={8}
        rows={rows}
        columns={[
          ...cellColumns(choices, format),
          {
            key: 'theirs',
            label: 'Theirs',
            numeric: true,
            width: 130,
            sortable: false,
          },
          {
            key: 'mine',
            label: 'Mine',
            numeric: true,
            width: 130,
            sortable: false,
          },
          { key: 'author', label: 'Changed by', width: 190, sortable: false },
        ]}
      />
    </Sheet>
  );
}
