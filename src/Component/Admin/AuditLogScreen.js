import keyBy from 'lodash/keyBy.js';
import lowerCase from 'lodash/lowerCase.js';
import upperFirst from 'lodash/upperFirst.js';
import { fetchAuditLog } from '../../API/AdminAPI.js';
import DataTable from '../../Content/DataTable';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Empty';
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

  const columns = [
    { key: 'at', label: 'When', format: format.instant },
    {
      key: 'userName',
      label: 'Who',
      format: name => name ?? 'The server’s operator',
    },
    {
      key: 'action',
      label: 'What',
      format: action => upperFirst(action.split('.').map(lowerCase).join(': ')),
    },
    {
      key: 'details',
      label: 'Details',
      width: 420,
      format: details => inWords(details, named),
    },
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
