import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import Shell from '../Content/Shell';
import { makeStyles, useTheme, useWide } from '../Themes/theme';
import createStack from './createStack';
import LazyScreen from './LazyScreen';
import { linkingOf } from './linking';
import { routesOf } from './routes';
import Scene from './Scene';
import shellOf from './shellOf';
import SideMenu from './SideMenu';
import usePreload from './usePreload';

const Drawer = createDrawerNavigator();
const Stack = createStack();
const documentTitle = {
  formatter: options =>
    [options?.title, 'Pharma CRM'].filter(Boolean).join(' · '),
};

function RoleStack() {
  const { role } = useContext(Shell);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routesOf(role).map(route => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          options={{ title: route.title }}
        >
          {props => (
            <Scene navigation={props.navigation}>
              <LazyScreen definition={route} {...props} />
            </Scene>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

export default function RoleNavigator({ role }) {
  const navigator = useNavigationContainerRef();

  const { linking, initialState, onReady } = useMemo(
    () => linkingOf(role),
    [role],
  );
  const shell = useMemo(() => shellOf(role, navigator), [role, navigator]);
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const guest = role === 'guest';
  const permanent = useWide() && !guest;
  usePreload(role);

  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        background: colors.page,
        card: colors.card,
        border: colors.border,
      },
    };
  }, [colors, dark]);
  const renderMenu = () => !guest && <SideMenu />;

  return (
    <Shell value={shell}>
      <NavigationContainer
        ref={navigator}
        {...{ linking, initialState, theme, documentTitle }}
        onReady={onReady}
      >
        <Drawer.Navigator
          drawerContent={renderMenu}
          screenOptions={{
            headerShown: false,
            // The edge swipe belongs to the stack's back gesture.
            swipeEnabled: false,
            drawerType: permanent ? 'permanent' : 'front',
            drawerStyle: permanent ? styles.permanent : styles.sliding,
            overlayColor: colors.scrim,
            overlayAccessibilityLabel: 'Close menu',
          }}
        >
          <Drawer.Screen name="Main" component={RoleStack} />
        </Drawer.Navigator>
      </NavigationContainer>
    </Shell>
  );
}

const useStyles = makeStyles(() => ({
  permanent: { width: 248 },
  sliding: { width: 296 },
}));
