import DataTable from '../../../Content/DataTable';
import { REQUEST_STATES } from '../../../Content/RequestState';
import Empty from '../../../Control/Empty';
import Pill from '../../../Control/Pill';
import { useFormat } from '../../../Hooks/useFormat.js';
import { KINDS } from '../kinds';

export default function Decided({ items, onOpen }) {
  const format = useFormat();
  const describe = (kind, item) => {
    const { name, period, size } = KINDS[kind];
    return `${name} · ${period(item, format)} · ${size(item, format)}`;
  };
  return (
    <DataTable
      label="Decided requests"
      columns={[
        { key: 'repName', label: 'Rep' },
        {
          key: 'kind',
          label: 'Request',
          width: 320,
          long: true,
          format: describe,
        },
        {
          key: 'state',
          label: 'Decision',
          render: ({ state }) => <Pill {...REQUEST_STATES[state]} />,
        },
        { key: 'decidedAt', label: 'When', format: format.instant },
      ]}
      rows={items}
      keyOf={item => item.id}
      pageSize={25}
      onRowPress={onOpen}
      empty={
        <Empty
          icon="history"
          title="Nothing has been decided yet"
          message="Approved and rejected requests stay here to be read again."
        />
      }
    />
  );
}
