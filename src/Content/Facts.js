import { isValidElement } from 'react';
import { View } from 'react-native';
import formatFigure from '../Control/Chart/formatFigure';
import Text from '../Control/Display/Text';
import Touch from '../Control/Button/Touch';
import { makeStyles } from '../Themes/theme';

export default function Facts({ rows }) {
  const styles = useStyles();
  return (
    <View>
      {rows
        .filter(Boolean)
        .map(({ label, value, tone, bold, onPress }, index) => {
          const Line = onPress ? Touch : View;
          return (
            <Line
              key={index}
              onPress={onPress}
              style={[
                styles.line,
                onPress && styles.target,
                index > 0 && styles.ruled,
              ]}
            >
              <Text
                tone={bold ? 'text' : 'muted'}
                bold={bold}
                style={styles.label}
              >
                {label}
              </Text>
              <View style={styles.value}>
                {isValidElement(value) ? (
                  value
                ) : (
                  <Text
                    variant={bold ? 'title' : 'body'}
                    align="right"
                    tone={tone ?? (onPress && 'accent')}
                    style={!bold && styles.text}
                  >
                    {formatFigure(value === '' ? null : value)}
                  </Text>
                )}
              </View>
            </Line>
          );
        })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, touch, hairline }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: 10,
  },
  target: { minHeight: touch },
  ruled: { borderTopWidth: hairline, borderColor: colors.border },
  label: { maxWidth: '60%' },
  value: { flex: 1, alignItems: 'flex-end' },
  text: { maxWidth: '100%', fontWeight: '600' },
}));
