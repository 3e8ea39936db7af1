import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext, useMemo } from 'react';
import Shell from '../Content/Shell';
import { makeStyles, useTheme, useWide } from '../Themes/theme';
import LazyScreen from './LazyScreen';
import { linkingOf } from './linking';
import { routesOf } from './routes';
import shellOf from './shellOf';
import SideMenu from './SideMenu';
import usePreload from './usePreload';

const Drawer = createDrawerNavigator();
const Stack = createStackNavigator();
const documentTitle = {
  formatter: options =>
    [options?.title, 'Pharma CRM'].filter(Boolean).join(' · '),
};

function RoleStack() {
  const { role } = useContext(Shell);
  const styles = useStyles();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
    >
      {routesOf(role).map(route => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          options={{ title: route.title }}
        >
          {props => <LazyScreen definition={route} {...props} />}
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
  // Without a bounded height, a list on the web renders every row.
  card: { flex: 1 },
  permanent: { width: 248 },
  sliding: { width: 296 },
}));
