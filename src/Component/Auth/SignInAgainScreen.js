import { useSelector } from 'react-redux';
import Screen from '../../Content/Screen';
import useGoBack from '../../Content/useGoBack';
import Card from '../../Control/Display/Card';
import Text from '../../Control/Display/Text';
import SignInForm from './Page/SignInForm';

export default function SignInAgainScreen() {
  const { server, user } = useSelector(state => state.session);
  const goBack = useGoBack();

  return (
    <Screen title="Sign in again" width="form">
      <Card>
        <Text>Your work is kept on this device. Sign in to carry on.</Text>
        <SignInForm server={server} email={user?.email} onDone={goBack} />
      </Card>
    </Screen>
  );
}
