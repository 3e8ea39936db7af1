import { useNavigation, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Box } from '../Control/bare';
import Notice from '../Control/Notice';
import UpdateNotice from './UpdateNotice';

function StatusNotices({ role }) {
  const offline = useSelector(state => state.sync.online === false);
  const clockOff = useSelector(state => state.sync.clockOff);
  const expired = useSelector(state => state.session.expired);
  const navigation = useNavigation();
  const route = useRoute();
  return (
    <Box dataSet={{ print: 'hide' }}>
      {offline && (
        <Notice
          slim
          tone="neutral"
          icon="cloud-off-outline"
          message={
            role === 'rep'
              ? 'Offline. Your work is saved on this device.'
              : 'Offline. Reconnect to load or save.'
          }
        />
      )}
      {expired && route.name !== 'SignInAgain' ? (
        <Notice
          slim
          tone="warning"
          message="Your session has expired."
          action={{
            label: 'Sign in again',
            onPress: () => navigation.navigate('SignInAgain'),
          }}
        />
      ) : null}
      {clockOff ? (
        <Notice
          slim
          tone="warning"
          icon="clock-alert-outline"
          message="This device's clock is wrong. Check its date and time."
        />
      ) : null}
      <UpdateNotice />
    </Box>
  );
}

export default memo(StatusNotices);
