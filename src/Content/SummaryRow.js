import { Children } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Grid } from '../Control/Layout';
import { makeStyles, useTheme, useWide } from '../Themes/theme';

const PEEK = 64;

export default function SummaryRow({ children }) {
  const { space } = useTheme();
  const styles = useStyles();
  const wide = useWide();
  const width = Math.min(340, useWindowDimensions().width - PEEK);
  const cards = Children.toArray(children);
  if (wide || cards.length < 2) {
    return <Grid min={260}>{cards}</Grid>;
  }
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      dataSet={{ snap: true }}
      snapToInterval={width + space.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {cards.map(card => (
        <View key={card.key} style={{ width }}>
          {card}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexGrow: 0, marginHorizontal: -space.md },
  content: { gap: space.sm, paddingHorizontal: space.md },
}));
