import groupBy from 'lodash/groupBy.js';
import { memo, useContext } from 'react';
import Card from '../Control/Card';
import IconTile from '../Control/IconTile';
import { Grid } from '../Control/Layout';
import Text from '../Control/Text';
import Touch from '../Control/Touch';
import { makeStyles, useWide } from '../Themes/theme';
import Section from './Section';
import Shell from './Shell';

function MenuGrid() {
  const { menu, openEntry } = useContext(Shell);
  const styles = useStyles();
  const wide = useWide();
  const groups = groupBy(
    menu.filter(entry => entry.name !== 'Home'),
    'group',
  );
  return Object.entries(groups).map(([group, entries]) => (
    <Card key={group} style={styles.card}>
      <Section title={group}>
        <Grid columns={wide ? 6 : 3} gap={0}>
          {entries.map(entry => (
            <Touch
              key={entry.name}
              onPress={() => openEntry(entry.name)}
              style={styles.entry}
            >
              <IconTile round icon={entry.icon} size={52} />
              <Text variant="label" align="center">
                {entry.label}
              </Text>
            </Touch>
          ))}
        </Grid>
      </Section>
    </Card>
  ));
}

export default memo(MenuGrid);

const useStyles = makeStyles(({ radius, space }) => ({
  card: { padding: space.sm },
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
}));
