import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { fetchSetup } from '../../API/AuthAPI.js';
import Notice from '../../Control/Display/Notice';
import { useServices } from '../../Hooks/useServices.js';
import Revoked from './Page/Revoked';
import SignInForm from './Page/SignInForm';
import Welcome from './Page/Welcome';

export default function SignInScreen() {
  const { server, lastEmail } = useSelector(state => state.session);
  const { api, device } = useServices();
  const knowsServer = Boolean(device.defaultServer);
  const [setup, setSetup] = useState(null);
  // Not a useQuery, which would add RTK Query to everyone's first load. Signing in reports any failure.
  useEffect(() => {
    if (knowsServer) fetchSetup(api).then(setSetup, () => {});
  }, [api, knowsServer]);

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
      <SignInForm server={server} email={lastEmail} asksServer={!knowsServer} />
    </Welcome>
  );
}
