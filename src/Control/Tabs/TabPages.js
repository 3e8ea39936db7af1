import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { makeStyles } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import { HoldPages } from './useOwnSwipe';

const BLANK_ROWS = [1, 2, 3, 4];
const noTabBar = () => null;

function BlankPage() {
  const styles = useStyles();
  return (
    <Box dataSet={{ print: 'hide' }} style={styles.blank}>
      {BLANK_ROWS.map(row => (
        <Box key={row} style={styles.row} />
      ))}
    </Box>
  );
}

// Lets a finger swipe between tabs. `children` is the open one's page; its neighbours are blank until they open.
export default function TabPages({ options, value, onChange, children }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [held, hold] = useState(false);
  const routes = options.map(option => ({ key: option.value }));
  // An address can name a tab that does not exist.
  const index = Math.max(
    0,
    routes.findIndex(({ key }) => key === value),
  );
  return (
    <View
      // A mouse drags to select text.
      onMouseDown={() => hold(true)}
      onMouseUp={() => hold(false)}
      style={styles.fill}
    >
      <HoldPages value={hold}>
        <TabView
          navigationState={{ index, routes }}
          onIndexChange={next => onChange(routes[next].key)}
          renderTabBar={noTabBar}
          renderScene={({ route }) =>
            route.key === routes[index].key ? children : <BlankPage />
          }
          initialLayout={{ width }}
          swipeEnabled={!held}
          // A tap on a far tab would slide past blank pages.
          animationEnabled={false}
        />
      </HoldPages>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  fill: { flex: 1 },
  blank: { padding: space.md, gap: space.sm },
  row: { height: 84, borderRadius: radius.card, backgroundColor: colors.card },
}));
