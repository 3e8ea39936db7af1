import { StyleSheet, View } from 'react-native';
import Card from '../Control/Display/Card';
import Sparkline from '../Control/Chart/Sparkline';
import formatFigure from '../Control/Chart/formatFigure';
import Icon from '../Control/Display/Icon';
import { Row, Stack, useWidth } from '../Control/Layout/Layout';
import Pill from '../Control/Display/Pill';
import Text from '../Control/Display/Text';
import { useTheme } from '../Themes/theme';

// Of a bold digit, as a share of the font's size.
const DIGIT_WIDTH = 0.6;

function Delta({ change, text, lowerIsBetter }) {
  if (change === 0) {
    return <Pill label="No change" />;
  }
  const up = change > 0;
  return (
    <Pill
      tone={up === Boolean(lowerIsBetter) ? 'danger' : 'success'}
      icon={up ? 'arrow-up' : 'arrow-down'}
      label={text ?? `${up ? '+' : '−'}${formatFigure(Math.abs(change))}%`}
    />
  );
}

// The type shrinks to fit, since a figure that wraps reads as two.
function Figure({ text, tone }) {
  const { type } = useTheme();
  const [width, onLayout] = useWidth();
  const variant = text.length > 10 ? 'title' : 'figure';
  const longest = Math.max(...text.split(' ').map(word => word.length));
  const fontSize = Math.floor(width / longest / DIGIT_WIDTH);
  return (
    <View onLayout={onLayout}>
      <Text
        variant={variant}
        tone={tone}
        style={width > 0 && fontSize < type[variant].fontSize && { fontSize }}
      >
        {text}
      </Text>
    </View>
  );
}

export default function StatTile({
  label,
  value,
  detail,
  icon,
  tone,
  delta,
  deltaText,
  lowerIsBetter,
  note,
  trend,
  onPress,
}) {
  return (
    <Card fill onPress={onPress}>
      <Stack gap="xs" style={styles.words}>
        <Row align="flex-start">
          <Text variant="label" tone="muted" grow>
            {label}
          </Text>
          {icon ? <Icon name={icon} size={18} tone={tone ?? 'accent'} /> : null}
        </Row>
        <Figure text={formatFigure(value)} tone={tone} />
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {delta != null || note ? (
          <Row wrap gap={6}>
            {delta != null && (
              <Delta
                change={delta}
                text={deltaText}
                lowerIsBetter={lowerIsBetter}
              />
            )}
            {note ? (
              <Stack grow={delta == null}>
                <Text variant="caption">{note}</Text>
              </Stack>
            ) : null}
          </Row>
        ) : null}
      </Stack>
      {trend ? <Sparkline values={trend} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1 } });
