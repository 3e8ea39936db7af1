import { useDispatch, useSelector } from 'react-redux';
import { credentials } from '../../../domain/accounts/accounts.js';
import Screen from '../../Content/Screen';
import Card from '../../Control/Display/Card';
import Text from '../../Control/Display/Text';
import { signIn } from '../../Controller/SessionController.js';
import { useSubmit } from '../../Hooks/useSubmit.js';
import useGoBack from '../../Content/useGoBack';
import Credentials from './Page/Credentials';

export default function SignInAgainScreen() {
  const { server, user } = useSelector(state => state.session);
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const form = useSubmit({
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
        <Credentials form={form} />
      </Card>
    </Screen>
  );
}
