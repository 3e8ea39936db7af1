import { useSelector } from 'react-redux';
import DataTable from '../../../Content/DataTable';
import Empty from '../../../Control/Display/Empty';
import Pill from '../../../Control/Display/Pill';
import { useFormat } from '../../../Hooks/useFormat.js';
import { selectCompanyCalendar } from '../../../Redux/planSelectors.js';
import { decisionOf } from '../../Leave/describeLeave';
import { KINDS } from '../kinds';

export default function Decided({ items, onOpen }) {
  const format = useFormat();
  const calendar = useSelector(selectCompanyCalendar);
  const describe = (kind, item) => {
    const { name, period, size } = KINDS[kind];
    return `${name} · ${period(item, format)} · ${size(item, format, calendar)}`;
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
          render: item => <Pill {...decisionOf(item)} />,
        },
        { key: 'comment', label: 'Comment', width: 240, long: true },
        { key: 'decidedAt', label: 'When', format: format.instant },
      ]}
      rows={items}
      keyOf={item => `${item.id} ${item.decidedAt}`}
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
