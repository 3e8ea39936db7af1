import { useLayoutEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Empty from './Control/Display/Empty';
import Spinner from './Control/Display/Spinner';
import { startApp } from './Controller/AppController.js';
import RoleNavigator from './Navigation/RoleNavigator';
import { preloadRepHome } from './Navigation/usePreload';
import { makeStyles } from './Themes/theme';

export default function RootNavigator() {
  const { status, problem, user } = useSelector(state => state.session);
  const dispatch = useDispatch();
  const styles = useStyles();

  // Storage is asked before the spinner is drawn, not after.
  useLayoutEffect(() => {
    dispatch(startApp());
    preloadRepHome();
  }, [dispatch]);

  if (status === 'starting' || status === 'blocked') {
    return (
      <View role="main" style={styles.page}>
        {status === 'starting' ? (
          <Spinner label="Starting" />
        ) : (
          <Empty
            tone="warning"
            icon="alert-outline"
            title="The app cannot start"
            message={problem}
            action={{ label: 'Try again', onPress: () => dispatch(startApp()) }}
          />
        )}
      </View>
    );
  }
  const role = status === 'signedIn' ? user.role : 'guest';
  return (
    <>
      <StatusBar barStyle="light-content" />
      <RoleNavigator
        key={role === 'guest' ? role : `${role} ${user.id}`}
        role={role}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
