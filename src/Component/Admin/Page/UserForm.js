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
import Button from '../../../Control/Button/Button';
import { Row } from '../../../Control/Layout/Layout';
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
import IssueCode from '../../Codes/IssueCode';
import { ROLE_LABELS } from '../roles';
import { managerOptions, territoryOptions } from './userOptions';

const ROLE_OPTIONS = ROLES.map(value => ({ value, label: ROLE_LABELS[value] }));
const BLANK = {
  name: '',
  email: '',
  role: 'rep',
  password: '',
  territoryIds: [],
  active: true,
};
const mayBeBlank = {
  password: optional(password).transform(typed => typed ?? undefined),
};
const addedUser = newUser.extend(mayBeBlank);
const existingUser = userChange.extend(mayBeBlank);

export default function UserForm({
  user,
  users,
  territories,
  onNeedsCode,
  onHandOver,
  onClose,
}) {
  const save = useMutation(saveUser);
  const format = useFormat();
  const today = useDirectory().data?.today;
  const form = useSubmit({
    schema: user.id ? existingUser : addedUser,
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
      const saved = await save(
        user.id,
        getValues('active') ? values : { ...values, leftOn },
      );
      toast(`${values.name ?? user.name} saved`);
      onClose();
      if (!user.id && !values.password) onNeedsCode(saved);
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

  return (
    <FormSheet
      form={form}
      title={user.id ? user.name : 'Add user'}
      onClose={onClose}
    >
      {user.active && (
        <Row wrap>
          <IssueCode user={user} disabled={form.dirty} />
          {user.role === 'rep' && (
            <Button
              grow
              variant="secondary"
              icon="account-switch-outline"
              title="Hand over"
              disabled={form.dirty}
              onPress={onHandOver}
            />
          )}
        </Row>
      )}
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
            : 'Leave blank, and they choose their own with a one-time code'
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
          options={[
            { value: '', label: 'No manager' },
            ...managerOptions(users, user),
          ]}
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
          options={territoryOptions(territories, users)}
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
      {user.hiredOn ? (
        <FormField
          control={control}
          name="hiredOn"
          as={DateField}
          label="Joining date"
        />
      ) : null}
      <FormField
        control={control}
        name="joinedOn"
        as={DateField}
        label={user.hiredOn ? 'In reports from' : 'Joining date'}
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
