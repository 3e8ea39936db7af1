import Papa from 'papaparse';
import { useSelector } from 'react-redux';
import {
  CODE_DAYS,
  MOST_USERS_AT_ONCE,
} from '../../../domain/accounts/codes.js';
import { fetchUsers, issueCodes } from '../../API/AdminAPI.js';
import Notice from '../../Control/Display/Notice';
import { confirm } from '../../Control/Overlay/questions';
import { toastFailure } from '../../Control/Overlay/toast';
import { useAction } from '../../Hooks/useAction.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import { useServices } from '../../Hooks/useServices.js';
import { HOW_TO_USE } from './words';

const REPLACE = {
  title: 'Replace their codes?',
  message: 'The codes that these users were given will stop working.',
  confirmLabel: 'Replace',
  danger: true,
};

const sheetOf = ({ codes, expiresAt }, server, format) =>
  Papa.unparse(
    codes.map(user => ({
      Name: user.name,
      'Employee code': user.employeeCode,
      Mobile: user.mobile,
      'Reports to': user.managerName,
      'Server address': server,
      'E-mail': user.email,
      'One-time code': user.code,
      'Works until': format.instant(expiresAt),
      'What to do': HOW_TO_USE,
    })),
    { escapeFormulae: true },
  );

// Offers a sheet of codes while any user has no password.
export default function NewUserCodes() {
  const { data: users = [] } = useQuery(fetchUsers);
  const issue = useMutation(issueCodes, { awaitRefetch: true });
  const server = useSelector(state => state.session.server);
  const { device } = useServices();
  const format = useFormat();
  const { run, busy } = useAction(toastFailure);
  const waiting = users.filter(user => user.active && !user.hasPassword);
  const lacking = waiting.filter(user => !user.hasCode);
  if (!waiting.length) return null;

  const download = some =>
    run(async () => {
      const ids = some.slice(0, MOST_USERS_AT_ONCE).map(user => user.id);
      const sheet = sheetOf(await issue(ids), server, format);
      await device.files.saveText('one-time-codes.csv', sheet);
    });

  return lacking.length ? (
    <Notice
      tone="warning"
      icon="key-outline"
      title={`${format.count(lacking.length, 'user')} cannot sign in yet`}
      message={`Give each their one-time code. It works for ${CODE_DAYS} days, and the sheet downloads only once.`}
      action={{
        label: 'Download codes',
        busy,
        onPress: () => download(lacking),
      }}
    />
  ) : (
    <Notice
      icon="key-outline"
      title={`${format.count(waiting.length, 'one-time code')} not used yet`}
      message="If one is lost, open its user to issue another."
      action={{
        label: 'Replace all',
        busy,
        onPress: async () => (await confirm(REPLACE)) && download(waiting),
      }}
    />
  );
}
