import keyBy from 'lodash/keyBy.js';
import omit from 'lodash/omit.js';
import { fetchAuditLog } from '../../API/AdminAPI.js';
import DataTable from '../../Content/DataTable';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Display/Empty';
import { Stack } from '../../Control/Layout/Layout';
import Text from '../../Control/Display/Text';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useQuery } from '../../Hooks/useServer.js';
import { detailsOf, titleOf } from './describeChange';
import ChangedRecords from './Page/ChangedRecords';

export default function AuditLogScreen({ navigation, route }) {
  const page = Number(route.params?.page) || 0;
  const log = useQuery(fetchAuditLog, [page]);
  const {
    users = [],
    territories = [],
    products = [],
  } = useDirectory().data ?? {};
  const format = useFormat();
  const named = keyBy([...users, ...territories, ...products], 'id');

  const renderChange = ({ action, details }) => {
    const summary = detailsOf(
      details.changes ? omit(details, 'changes') : details,
      named,
      format,
    );
    return (
      <Stack gap={0}>
        <Text bold>{titleOf(action)}</Text>
        {summary ? <Text variant="detail">{summary}</Text> : null}
        {details.changes && (
          <ChangedRecords changes={details.changes} named={named} />
        )}
      </Stack>
    );
  };

  const columns = [
    { key: 'action', label: 'What', width: 420, render: renderChange },
    {
      key: 'userName',
      label: 'Who',
      render: row => row.userName ?? 'The server’s operator',
    },
    { key: 'at', label: 'When', format: format.instant },
  ].map(column => ({ ...column, sortable: false }));

  return (
    <Screen title="Audit log">
      <Loadable {...log}>
        {({ rows, count, pageSize }) => (
          <DataTable
            label="Audit log"
            keyOf={row => row.id}
            {...{ columns, rows, count, page, pageSize }}
            onPage={next => navigation.setParams({ page: String(next) })}
            empty={
              <Empty
                icon="history"
                title="Nothing yet"
                message="Changes by admins and decisions by managers are listed here."
              />
            }
          />
        )}
      </Loadable>
    </Screen>
  );
}
