import { Children, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useTheme } from '../Themes/theme';

export function useWidth() {
  const [width, setWidth] = useState(0);
  // A covered screen measures 0; keeping the last width spares a redraw on return.
  return [
    width,
    ({ nativeEvent }) =>
      nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width),
  ];
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }) {
  const { space } = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[
        { gap: space[gap] ?? gap, alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }) {
  const styles = useStyles();
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

export function Grid({ min = 240, columns, gap = 'md', style, children }) {
  const { space } = useTheme();
  const styles = useStyles();
  const [measured, onLayout] = useWidth();
  const windowWidth = useWindowDimensions().width;
  const width = measured || windowWidth;
  const cells = Children.toArray(children);
  const gutter = space[gap] ?? gap;
  const fitting = Math.max(1, Math.floor((width + gutter) / (min + gutter)));
  // Even rows: six tiles with room for five go three and three.
  const count =
    columns ?? Math.ceil(cells.length / Math.ceil(cells.length / fitting));
  const cellStyle = {
    width: `${Math.floor(1e5 / count) / 1e3}%`,
    padding: gutter / 2,
  };
  return (
    <View onLayout={onLayout} style={style}>
      <View style={[styles.row, styles.wrap, { margin: -gutter / 2 }]}>
        {cells.map(cell => (
          <View key={cell.key} style={[styles.row, cellStyle]}>
            <View style={styles.grow}>{cell}</View>
          </View>
        ))}
      </View>
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors, hairline }) => ({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: hairline, backgroundColor: colors.border },
}));
