import { useDrawerStatus } from '@react-navigation/drawer';
import groupBy from 'lodash/groupBy.js';
import upperFirst from 'lodash/upperFirst.js';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import Avatar from '../Content/Avatar';
import Shell from '../Content/Shell';
import { unsavedMessage } from '../Content/unsaved';
import { takeFocus } from '../Control/Form/focus';
import Icon from '../Control/Display/Icon';
import { Row, Stack } from '../Control/Layout/Layout';
import { confirm } from '../Control/Overlay/questions';
import Text from '../Control/Display/Text';
import { toastFailure } from '../Control/Overlay/toast';
import Touch from '../Control/Button/Touch';
import { signOut } from '../Controller/SessionController.js';
import { selectUnsentCount } from '../Redux/selectors.js';
import { makeStyles, useWide } from '../Themes/theme';
import { entryOf } from './routes';

function Entry({ icon, label, active, ...touch }) {
  const wide = useWide();
  const styles = useStyles();
  return (
    <Touch
      aria-current={active ? 'page' : undefined}
      style={[styles.entry, wide && styles.dense, active && styles.active]}
      {...touch}
    >
      <Icon name={icon} size={20} tone={active ? 'brand' : 'muted'} />
      <Text grow bold={active} tone={active ? 'brand' : 'text'}>
        {label}
      </Text>
    </Touch>
  );
}

// A menu that was never opened is not drawn, which shortens the start.
export default function SideMenu() {
  const wide = useWide();
  const shown = useDrawerStatus() === 'open' || wide;
  const [drawn, setDrawn] = useState(shown);
  if (shown && !drawn) setDrawn(true);
  return drawn ? <Menu shown={shown} covering={shown && !wide} /> : null;
}

// The entry of the topmost open screen that has one.
function useActiveEntry() {
  const { role, navigator } = useContext(Shell);
  const subscribe = useCallback(
    listener => navigator.addListener('state', listener),
    [navigator],
  );
  return useSyncExternalStore(subscribe, () => {
    const routes = navigator.isReady()
      ? navigator.getRootState().routes[0].state?.routes
      : undefined;
    return routes
      ?.map(({ name }) => entryOf(role, name))
      .filter(Boolean)
      .pop();
  });
}

function Menu({ shown, covering }) {
  const user = useSelector(state => state.session.user);
  const unsent = useSelector(selectUnsentCount);
  const { menu, openEntry } = useContext(Shell);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const active = useActiveEntry();

  const view = useRef(null);
  useEffect(() => {
    if (covering) takeFocus(view.current);
  }, [covering]);

  const leave = async () => {
    const question = {
      title: 'Sign out with unsent work?',
      message: `${unsent} not yet sent to the server. It stays on this device and is sent when you next sign in here.`,
      confirmLabel: 'Sign out',
    };
    if (unsent && !(await confirm(question))) {
      return;
    }
    const unsaved = {
      title: 'Sign out without saving?',
      message: unsavedMessage(),
      confirmLabel: 'Sign out',
      cancelLabel: 'Keep editing',
    };
    if (unsaved.message && !(await confirm(unsaved))) {
      return;
    }
    await dispatch(signOut()).catch(toastFailure);
  };

  return (
    <View
      ref={view}
      role="navigation"
      aria-label="Menu"
      dataSet={{ print: 'menu', closed: !shown }}
      style={[
        styles.menu,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row gap="md" style={styles.user}>
        <Avatar name={user?.name} size={38} />
        <Stack grow gap={0}>
          <Text variant="strong" lines={1}>
            {user?.name}
          </Text>
          <Text variant="caption">
            {user?.role === 'rep'
              ? 'Field representative'
              : upperFirst(user?.role)}
          </Text>
        </Stack>
      </Row>
      <ScrollView contentContainerStyle={styles.entries}>
        {Object.entries(groupBy(menu, 'group')).map(([group, entries]) => (
          <View key={group}>
            {group ? (
              <Text variant="caption" style={styles.group}>
                {group}
              </Text>
            ) : null}
            {entries.map(({ name, icon, label }) => (
              <Entry
                key={name}
                icon={icon}
                label={label}
                role="link"
                active={name === active}
                onPress={() => openEntry(name)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={styles.foot}>
        <Entry icon="logout" label="Sign out" onPress={leave} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch, hairline }) => ({
  menu: { flex: 1 },
  user: {
    minHeight: 56,
    paddingHorizontal: space.md,
    borderBottomWidth: hairline,
    borderColor: colors.border,
  },
  entries: { padding: space.sm },
  group: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  entry: {
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  // A pointer needs less room than a thumb, and an admin's entries then fit a laptop's screen.
  dense: { minHeight: 34 },
  active: { backgroundColor: colors.disc },
  foot: {
    padding: space.sm,
    borderTopWidth: hairline,
    borderColor: colors.border,
  },
}));
