import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles, useWide } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Text from '../Display/Text';
import Touch from '../Button/Touch';

// Scrolls a strip that is wider than the screen so that tab `index` of `count` is in view.
function useTabInView(index, count) {
  const ref = useRef();
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const x =
    width && count > 1 ? ((contentWidth - width) * index) / (count - 1) : 0;
  useEffect(() => {
    ref.current?.scrollTo({ x });
  }, [x]);
  return {
    ref,
    onLayout: event => setWidth(event.nativeEvent.layout.width),
    onContentSizeChange: next => setContentWidth(next),
  };
}

export default function Tabs({ options, value, onChange, label }) {
  const styles = useStyles();
  const wide = useWide();
  const inView = useTabInView(
    options.findIndex(option => option.value === value),
    options.length,
  );
  return (
    <Box style={styles.strip}>
      <ScrollView
        {...inView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <Box
          role="tablist"
          aria-label={label}
          style={[styles.list, wide && styles.listWide]}
        >
          {options.map(option => {
            const selected = option.value === value;
            return (
              <Touch
                key={option.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                style={[
                  styles.tab,
                  wide && styles.tabWide,
                  selected && styles.selected,
                ]}
              >
                <Text variant="label" bold tone={selected ? 'accent' : 'muted'}>
                  {option.label}
                </Text>
                {option.count != null && (
                  <Text
                    variant="caption"
                    tone={selected ? 'brand' : 'neutral'}
                    style={[styles.count, selected && styles.countSelected]}
                  >
                    {option.count}
                  </Text>
                )}
              </Touch>
            );
          })}
        </Box>
      </ScrollView>
    </Box>
  );
}

const useStyles = makeStyles(({ colors, tones, space, hairline }) => ({
  strip: {
    backgroundColor: colors.card,
    borderBottomWidth: hairline,
    borderColor: colors.border,
  },
  content: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row' },
  listWide: { justifyContent: 'center' },
  tab: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: colors.clear,
  },
  tabWide: { flexGrow: 0, paddingHorizontal: space.xl, gap: space.sm },
  selected: { borderColor: colors.accent },
  count: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: tones.neutral.tint,
  },
  countSelected: { backgroundColor: colors.disc },
}));
