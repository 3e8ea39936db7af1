import { useDispatch } from 'react-redux';
import { passwordChange } from '../../../domain/accounts/accounts.js';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import FormField from '../../Control/Form/FormField';
import Notice from '../../Control/Display/Notice';
import { toast } from '../../Control/Overlay/toast';
import { changePassword } from '../../Controller/SessionController.js';
import { useSubmit } from '../../Hooks/useSubmit.js';
import useGoBack from '../../Content/useGoBack';

export default function PasswordScreen() {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { control, submit, busy, failure } = useSubmit({
    schema: passwordChange,
    defaultValues: { currentPassword: '', password: '' },
    async onValid(passwords) {
      await dispatch(changePassword(passwords));
      toast('Password changed');
      goBack();
    },
  });

  return (
    <Screen title="Change password" width="form">
      <Card>
        <FormField
          control={control}
          name="currentPassword"
          label="Current password"
          password
          autoComplete="current-password"
        />
        <FormField
          control={control}
          name="password"
          label="New password"
          password
          autoComplete="new-password"
          hint="At least 8 characters. Your other devices will ask for it."
          onSubmit={submit}
        />
        {failure ? <Notice tone="danger" message={failure} /> : null}
        <Button title="Change password" busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
}
