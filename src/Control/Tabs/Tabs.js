import { ScrollView } from 'react-native';
import { makeStyles, useWide } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Text from '../Display/Text';
import Touch from '../Button/Touch';

export default function Tabs({ options, value, onChange, label }) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <Box style={styles.strip}>
      <ScrollView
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
