import keyBy from 'lodash/keyBy.js';
import { useState } from 'react';
import { fetchUsers, issueCodes, saveUsersExport } from '../../API/AdminAPI.js';
import DataTable from '../../Content/DataTable';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Empty from '../../Control/Display/Empty';
import { Row, Stack } from '../../Control/Layout/Layout';
import Pill from '../../Control/Display/Pill';
import Search from '../../Control/Form/Search';
import Text from '../../Control/Display/Text';
import { toastFailure } from '../../Control/Overlay/toast';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import { useServices } from '../../Hooks/useServices.js';
import CodeSheet from '../Codes/CodeSheet';
import NewUserCodes from '../Codes/NewUserCodes';
import { filterBy } from './filterBy';
import HandoverForm from './Page/HandoverForm';
import UserForm from './Page/UserForm';
import { ROLE_LABELS } from './roles';

const nameOf = ({ name, email, employeeCode }) => (
  <Stack gap={0}>
    <Text bold tone="accent">
      {name}
    </Text>
    <Text variant="detail">
      {[employeeCode, email].filter(Boolean).join(' · ')}
    </Text>
  </Stack>
);

const statusOf = ({ active, hasPassword }) =>
  active && !hasPassword ? (
    <Pill label="No password" tone="warning" />
  ) : (
    <Pill
      label={active ? 'Active' : 'Deactivated'}
      tone={active ? 'success' : 'neutral'}
    />
  );

function describe(users, territories) {
  const named = keyBy([...users, ...territories], 'id');
  return users.map(user => ({
    ...user,
    roleName: ROLE_LABELS[user.role],
    managerName: named[user.managerId]?.name,
    territoryNames:
      user.territoryIds.map(id => named[id]?.name).join(', ') || undefined,
  }));
}

export default function UsersScreen({ navigation }) {
  const users = useQuery(fetchUsers);
  const directory = useDirectory();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState(null);
  const [handingOver, setHandingOver] = useState(null);
  const [issued, setIssued] = useState(null);
  const issue = useMutation(issueCodes);
  const { api, device } = useServices();
  const territories = directory.data?.territories ?? [];

  const columns = [
    { key: 'name', label: 'Name', width: 220, render: nameOf },
    { key: 'roleName', label: 'Role', width: 90 },
    { key: 'managerName', label: 'Reports to' },
    { key: 'territoryNames', label: 'Territories' },
    { key: 'lastSyncAt', label: 'Last sync', format: format.instant },
    { key: 'active', label: 'Status', render: statusOf },
  ];

  return (
    <Screen title="Users">
      <Row>
        <Stack grow>
          <Search label="Search users" value={query} onChange={setQuery} />
        </Stack>
        <Button
          title="Add user"
          icon="plus"
          disabled={!users.data}
          onPress={() => setEditing({})}
        />
      </Row>
      <Row wrap>
        <Button
          variant="text"
          icon="file-upload-outline"
          title="Upload users"
          onPress={() => navigation.navigate('Upload', { entity: 'users' })}
        />
        <Button
          variant="text"
          icon="download"
          title="Export"
          onPress={() => saveUsersExport(api, device.files).catch(toastFailure)}
        />
      </Row>
      <NewUserCodes />
      <Loadable {...users}>
        {list => (
          <DataTable
            label="Users"
            columns={columns}
            rows={filterBy(describe(list, territories), query, [
              'name',
              'email',
              'employeeCode',
              'roleName',
              'territoryNames',
            ])}
            onRowPress={setEditing}
            empty={
              <Empty
                icon="account-search-outline"
                title="No user matches"
                message="Try part of a name, e-mail, code or territory."
              />
            }
          />
        )}
      </Loadable>
      {editing && (
        <UserForm
          user={editing}
          users={users.data ?? []}
          territories={territories}
          onNeedsCode={({ id }) => issue([id]).then(setIssued, toastFailure)}
          onHandOver={() => {
            setHandingOver(editing);
            setEditing(null);
          }}
          onClose={() => setEditing(null)}
        />
      )}
      {handingOver && directory.data && (
        <HandoverForm
          rep={handingOver}
          users={users.data ?? []}
          directory={directory.data}
          onClose={() => setHandingOver(null)}
        />
      )}
      {issued && <CodeSheet issued={issued} onClose={() => setIssued(null)} />}
    </Screen>
  );
}
