import { useDispatch, useSelector } from 'react-redux';
import { credentials } from '../../../domain/accounts.js';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button';
import Card from '../../Control/Card';
import FormField from '../../Control/FormField';
import Notice from '../../Control/Notice';
import Text from '../../Control/Text';
import { signIn } from '../../Controller/SessionController.js';
import { useSubmit } from '../../Hooks/useSubmit.js';
import useGoBack from '../../Navigation/useGoBack';

export default function SignInAgainScreen() {
  const { server, user } = useSelector(state => state.session);
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { control, submit, busy, failure } = useSubmit({
    schema: credentials,
    defaultValues: { email: user?.email, password: '' },
    async onValid(values) {
      await dispatch(signIn({ ...values, server }));
      goBack();
    },
  });

  return (
    <Screen title="Sign in again" width="form">
      <Card>
        <Text>Your work is kept on this device. Sign in to carry on.</Text>
        <FormField
          control={control}
          name="email"
          label="E-mail"
          keypad="email"
          autoComplete="username"
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          password
          autoComplete="current-password"
          onSubmit={submit}
        />
        {failure ? <Notice tone="danger" message={failure} /> : null}
        <Button title="Sign in" busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
}
