import { useDispatch, useSelector } from 'react-redux';
import { credentials } from '../../../domain/accounts.js';
import { serverAddress } from '../../../domain/serverAddress.js';
import { fetchSetup } from '../../API/AuthAPI.js';
import Button from '../../Control/Button';
import FormField from '../../Control/FormField';
import Notice from '../../Control/Notice';
import { signIn } from '../../Controller/SessionController.js';
import { useRemote } from '../../Hooks/useRemote.js';
import { useServices } from '../../Hooks/useServices.js';
import { useSubmit } from '../../Hooks/useSubmit.js';
import Welcome from './Page/Welcome';

const schema = credentials.extend({ server: serverAddress });

export default function SignInScreen() {
  const { server, lastEmail } = useSelector(state => state.session);
  const dispatch = useDispatch();
  const knowsServer = Boolean(useServices().device.defaultServer);
  const setup = useRemote(knowsServer ? fetchSetup : null);
  const { control, submit, busy, failure } = useSubmit({
    schema,
    defaultValues: { server, email: lastEmail, password: '' },
    onValid: values => dispatch(signIn(values)),
  });

  return (
    <Welcome title="Sign in">
      {setup.data?.needed ? (
        <Notice
          tone="info"
          title="This server has no users yet"
          message="Open the one-time set-up link that it printed when it started."
        />
      ) : null}
      {knowsServer ? null : (
        <FormField
          control={control}
          name="server"
          label="Server address"
          keypad="url"
          placeholder="crm.example.com"
          hint="Your admin has it"
        />
      )}
      <FormField
        control={control}
        name="email"
        label="E-mail"
        keypad="email"
        autoComplete="username"
        onSubmit={submit}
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
    </Welcome>
  );
}
