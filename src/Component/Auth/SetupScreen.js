import { useDispatch } from 'react-redux';
import { firstAdmin } from '../../../domain/accounts.js';
import { completeSetup } from '../../API/AuthAPI.js';
import Button from '../../Control/Button';
import FormField from '../../Control/FormField';
import Notice from '../../Control/Notice';
import { signIn } from '../../Controller/SessionController.js';
import { useServices } from '../../Hooks/useServices.js';
import { useSubmit } from '../../Hooks/useSubmit.js';
import Welcome from './Page/Welcome';

export default function SetupScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const services = useServices();
  const { control, submit, busy, failure } = useSubmit({
    schema: firstAdmin,
    defaultValues: { name: '', email: '', password: '' },
    async onValid(admin) {
      await completeSetup(services.api, {
        ...admin,
        token: route.params?.token,
      });
      await dispatch(signIn(admin));
    },
  });

  return (
    <Welcome
      title="Make the first admin"
      subtitle="This account sets up territories, products and everyone else."
    >
      <FormField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
      />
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
        autoComplete="new-password"
        hint="At least 8 characters"
        onSubmit={submit}
      />
      {failure ? (
        <Notice
          tone="danger"
          message={failure}
          action={{
            label: 'Go to sign-in',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      ) : null}
      <Button title="Create admin" busy={busy} onPress={submit} />
    </Welcome>
  );
}
