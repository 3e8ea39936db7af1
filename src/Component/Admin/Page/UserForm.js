import xor from 'lodash/xor.js';
import { useWatch } from 'react-hook-form';
import {
  newUser,
  password,
  ROLES,
  userChange,
} from '../../../../domain/accounts/accounts.js';
import { optional } from '../../../../domain/values/fields.js';
import { saveUser } from '../../../API/AdminAPI.js';
import FormSheet from '../../../Content/FormSheet';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import Notice from '../../../Control/Display/Notice';
import PickerField from '../../../Control/Form/PickerField';
import Segmented from '../../../Control/Tabs/Segmented';
import SwitchRow from '../../../Control/Form/SwitchRow';
import { toast } from '../../../Control/Overlay/toast';
import { useDirectory } from '../../../Hooks/useDirectory.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { ROLE_LABELS } from '../roles';

const ROLE_OPTIONS = ROLES.map(value => ({ value, label: ROLE_LABELS[value] }));
const BLANK = {
  name: '',
  email: '',
  role: 'rep',
  password: '',
  territoryIds: [],
  active: true,
};
const existingUser = userChange.extend({ password: optional(password) });

export default function UserForm({ user, users, territories, onClose }) {
  const save = useMutation(saveUser);
  const format = useFormat();
  const today = useDirectory().data?.today;
  const form = useSubmit({
    schema: user.id ? existingUser : newUser,
    defaultValues: {
      ...BLANK,
      joinedOn: today,
      ...user,
      managerId: user.managerId ?? '',
      employeeCode: user.employeeCode ?? '',
      mobile: user.mobile ?? '',
      leftOn: user.leftOn ?? today,
      effectiveOn: today,
    },
    onlyTouched: Boolean(user.id),
    async onValid({ leftOn, ...values }, { getValues }) {
      await save(user.id, getValues('active') ? values : { ...values, leftOn });
      toast(`${values.name ?? user.name} saved`);
      onClose();
    },
  });
  const { control } = form;
  const { role, active, managerId, territoryIds } = useWatch({ control });
  const isMoved =
    Boolean(user.id) &&
    active &&
    (!user.active ||
      role !== user.role ||
      managerId !== (user.managerId ?? '') ||
      xor(territoryIds, user.territoryIds).length > 0);

  const managers = users
    .filter(
      other =>
        other.role !== 'rep' &&
        other.id !== user.id &&
        (other.active || other.id === user.managerId),
    )
    .map(({ id, name, email }) => ({ value: id, label: name, detail: email }));

  const holdersOf = territoryId =>
    users
      .filter(other => other.active && other.territoryIds.includes(territoryId))
      .map(other => other.name)
      .join(', ') || 'Vacant';

  return (
    <FormSheet
      form={form}
      title={user.id ? user.name : 'Add user'}
      onClose={onClose}
    >
      <FormField control={control} name="name" label="Name" />
      <FormField
        control={control}
        name="email"
        label="E-mail"
        keypad="email"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="password"
        label={user.id ? 'New password' : 'Password'}
        password
        autoComplete="new-password"
        hint={
          user.id
            ? 'Leave blank to keep it. A new one ends their sessions.'
            : 'At least 8 characters'
        }
      />
      <FormField
        control={control}
        name="role"
        as={Segmented}
        label="Role"
        options={ROLE_OPTIONS}
      />
      {role !== 'admin' && (
        <FormField
          control={control}
          name="managerId"
          as={PickerField}
          label="Reports to"
          options={[{ value: '', label: 'No manager' }, ...managers]}
          placeholder="No manager"
          hint="With no manager, an admin approves their requests"
        />
      )}
      {role === 'rep' && (
        <FormField
          control={control}
          name="territoryIds"
          as={PickerField}
          multiple
          label="Territories"
          placeholder="None"
          options={territories.map(({ id, name }) => ({
            value: id,
            label: name,
            detail: holdersOf(id),
          }))}
          hint={
            territories.length
              ? undefined
              : 'Add territories first, under Masters'
          }
        />
      )}
      {isMoved && (
        <FormField
          control={control}
          name="effectiveOn"
          as={DateField}
          label="Date of the change"
          max={today}
          hint={
            managerId && !user.managerId
              ? 'Unless you change this, a first manager counts from the beginning'
              : 'Reports of earlier days stay as they are'
          }
        />
      )}
      <FormField
        control={control}
        name="employeeCode"
        label="Employee code"
        autoComplete="off"
        hint="Optional"
      />
      <FormField
        control={control}
        name="mobile"
        label="Mobile"
        keypad="phone"
        autoComplete="off"
        hint="Optional"
      />
      <FormField
        control={control}
        name="joinedOn"
        as={DateField}
        label="Joining date"
        hint={
          role === 'rep' ? 'Daily reports are due from this day' : undefined
        }
      />
      {user.id ? (
        <FormField
          control={control}
          name="active"
          as={SwitchRow}
          label="Active"
        />
      ) : null}
      {!active && (
        <FormField
          control={control}
          name="leftOn"
          as={DateField}
          label="Last working day"
          max={today}
        />
      )}
      {user.role === 'rep' && user.active && (!active || role !== 'rep') && (
        <Notice
          tone="info"
          title={`Last sync: ${user.lastSyncAt ? format.instant(user.lastSyncAt) : 'never'}`}
          message="When their phone next connects, it erases the company’s data and hands over what it had not sent. You will find that under Unsent work."
        />
      )}
    </FormSheet>
  );
}
