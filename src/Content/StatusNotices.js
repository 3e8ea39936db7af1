import { useNavigation, useRoute } from '@react-navigation/native';
import { lazy, memo, Suspense } from 'react';
import { useSelector } from 'react-redux';
import { isOff } from '../../domain/dates/clock.js';
import { Box } from '../Control/Layout/bare';
import Notice from '../Control/Display/Notice';
import UpdateNotice from './UpdateNotice';

const DateQuestion = lazy(() => import('./DateQuestion'));

function StatusNotices({ role }) {
  const offline = useSelector(state => state.sync.online === false);
  const clockOff = useSelector(state => isOff(state.sync.clock));
  const dateInDoubt = useSelector(state => state.sync.dateInDoubt);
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
      {dateInDoubt && (
        <Suspense>
          <DateQuestion />
        </Suspense>
      )}
      {clockOff && !dateInDoubt ? (
        <Notice
          slim
          tone="warning"
          icon="clock-alert-outline"
          message="This device’s clock is wrong. The app allows for that."
        />
      ) : null}
      <UpdateNotice />
    </Box>
  );
}

export default memo(StatusNotices);
