import { Children, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useTheme } from '../../Themes/theme';
import { Box } from './bare';
import stylesBy from './stylesBy';

export function useWidth() {
  const [width, setWidth] = useState(0);
  // A covered screen measures 0; keeping the last width spares a redraw on return.
  return [
    width,
    ({ nativeEvent }) =>
      nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width),
  ];
}

const flow = stylesBy((flexDirection, gap, alignItems, justifyContent) => ({
  flexDirection,
  gap,
  alignItems,
  justifyContent,
}));

const flowing = (direction, usual) =>
  function Flow({
    gap = usual.gap,
    align = usual.align,
    justify,
    grow,
    wrap,
    style,
    ...rest
  }) {
    const { space } = useTheme();
    const styles = useStyles();
    return (
      <Box
        style={[
          flow(direction, space[gap] ?? gap, align, justify),
          grow && styles.grow,
          wrap && styles.wrap,
          style,
        ]}
        {...rest}
      />
    );
  };

export const Stack = flowing('column', { gap: 'md' });
export const Row = flowing('row', { gap: 'sm', align: 'center' });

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
      <Box style={[styles.row, styles.wrap, { margin: -gutter / 2 }]}>
        {cells.map(cell => (
          <Box key={cell.key} style={[styles.row, cellStyle]}>
            <Box style={styles.grow}>{cell}</Box>
          </Box>
        ))}
      </Box>
    </View>
  );
}

export function Divider() {
  return <Box style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors, hairline }) => ({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: hairline, backgroundColor: colors.border },
}));
