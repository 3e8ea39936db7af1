import { memo, useContext } from 'react';
import Card from '../Control/Display/Card';
import IconTile from '../Control/Display/IconTile';
import { Grid } from '../Control/Layout/Layout';
import Text from '../Control/Display/Text';
import Touch from '../Control/Button/Touch';
import { makeStyles } from '../Themes/theme';
import Shell from './Shell';

function MenuGrid() {
  const { menu, openEntry } = useContext(Shell);
  const styles = useStyles();
  return (
    <Card role="group" aria-label="Screens" style={styles.card}>
      <Grid columns={4} gap={0}>
        {menu
          .filter(entry => entry.name !== 'Home')
          .map(entry => (
            <Touch
              key={entry.name}
              onPress={() => openEntry(entry.name)}
              style={styles.entry}
            >
              <IconTile round icon={entry.icon} />
              <Text variant="caption" tone="text" align="center">
                {entry.label}
              </Text>
            </Touch>
          ))}
      </Grid>
    </Card>
  );
}

export default memo(MenuGrid);

const useStyles = makeStyles(({ radius, space }) => ({
  card: { padding: space.xs },
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
}));
