import keyBy from 'lodash/keyBy.js';
import lowerCase from 'lodash/lowerCase.js';
import upperFirst from 'lodash/upperFirst.js';
import { fetchAuditLog } from '../../API/AdminAPI.js';
import DataTable from '../../Content/DataTable';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Empty';
import { Stack } from '../../Control/Layout';
import Text from '../../Control/Text';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRemote } from '../../Hooks/useRemote.js';

const IS_ID = /^[\da-f-]{36}$/;

// Details in words, with names in place of ids. An id that names nothing is left out.
function inWords(value, named) {
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value !== 'object')
    return named[value]?.name ?? (IS_ID.test(value) ? '' : String(value));
  if (Array.isArray(value))
    return value
      .map(item => inWords(item, named))
      .filter(Boolean)
      .join('; ');
  return Object.entries(value)
    .map(([key, item]) => [
      lowerCase(key.replace(/Ids?$/, '')),
      inWords(item, named),
    ])
    .filter(([key, words]) => words && !(key === 'id' && value.name))
    .map(([key, words]) => (key === 'id' ? words : `${key}: ${words}`))
    .join(', ');
}

export default function AuditLogScreen({ navigation, route }) {
  const page = Number(route.params?.page) || 0;
  const log = useRemote(fetchAuditLog, page);
  const {
    users = [],
    territories = [],
    products = [],
  } = useDirectory().data ?? {};
  const format = useFormat();
  const named = keyBy([...users, ...territories, ...products], 'id');

  const renderChange = ({ action, details }) => (
    <Stack gap={0}>
      <Text bold>
        {upperFirst(action.split('.').map(lowerCase).join(': '))}
      </Text>
      <Text variant="detail">{inWords(details, named)}</Text>
    </Stack>
  );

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
