import { View } from 'react-native';
import Card from '../../../Control/Display/Card';
import { makeStyles } from '../../../Themes/theme';

// Holds a card's place while its figures load, so that nothing moves when they come.
export default function Skeleton({ height }) {
  const styles = useStyles();
  return (
    <Card role="progressbar" aria-label="Loading" style={{ height }}>
      <View style={[styles.block, styles.title]} />
      <View style={[styles.block, styles.body]} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  block: { backgroundColor: colors.page, borderRadius: radius.field },
  title: { width: '45%', height: 16 },
  body: { flex: 1 },
}));
