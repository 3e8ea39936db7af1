import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { credentials } from '../../../domain/accounts/accounts.js';
import { serverAddress } from '../../../domain/accounts/serverAddress.js';
import { fetchSetup } from '../../API/AuthAPI.js';
import FormField from '../../Control/Form/FormField';
import Notice from '../../Control/Display/Notice';
import { signIn } from '../../Controller/SessionController.js';
import { useServices } from '../../Hooks/useServices.js';
import { useSubmit } from '../../Hooks/useSubmit.js';
import Credentials from './Page/Credentials';
import Revoked from './Page/Revoked';
import Welcome from './Page/Welcome';

const schema = credentials.extend({ server: serverAddress });

export default function SignInScreen() {
  const { server, lastEmail } = useSelector(state => state.session);
  const dispatch = useDispatch();
  const { api, device } = useServices();
  const knowsServer = Boolean(device.defaultServer);
  const [setup, setSetup] = useState(null);
  // Not a useQuery, which would add RTK Query to everyone's first load. Signing in reports any failure.
  useEffect(() => {
    if (knowsServer) fetchSetup(api).then(setSetup, () => {});
  }, [api, knowsServer]);
  const form = useSubmit({
    schema,
    defaultValues: { server, email: lastEmail, password: '' },
    onValid: values => dispatch(signIn(values)),
  });

  return (
    <Welcome title="Sign in">
      {setup?.needed ? (
        <Notice
          tone="info"
          title="This server has no users yet"
          message="Open the one-time set-up link that it printed when it started."
        />
      ) : null}
      <Revoked />
      {knowsServer ? null : (
        <FormField
          control={form.control}
          name="server"
          label="Server address"
          keypad="url"
          placeholder="crm.example.com"
          hint="Your admin has it"
        />
      )}
      <Credentials form={form} />
    </Welcome>
  );
}
