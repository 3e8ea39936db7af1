import Bar from '../Control/Bar';
import Card from '../Control/Card';
import formatFigure from '../Control/formatFigure';
import Icon from '../Control/Icon';
import IconTile from '../Control/IconTile';
import { Row, Stack } from '../Control/Layout';
import Ring from '../Control/Ring';
import Text from '../Control/Text';

function Figure({ label, value, tone, align, variant }) {
  return (
    <Stack gap={0}>
      <Text variant={variant} tone={tone} align={align}>
        {formatFigure(value)}
      </Text>
      <Text variant="detail" align={align}>
        {label}
      </Text>
    </Stack>
  );
}

export default function SummaryCard({
  title,
  icon,
  figures = [],
  percent,
  ring,
  tone,
  marker,
  note,
  onPress,
  children,
}) {
  const long = figures.some(({ value }) => formatFigure(value).length > 7);
  const alignOf = index =>
    index === 0 ? undefined : index === figures.length - 1 ? 'right' : 'center';
  return (
    <Card fill onPress={onPress}>
      <Row>
        {icon ? <IconTile icon={icon} size={32} round /> : null}
        <Text variant="strong" grow>
          {title}
        </Text>
        {onPress && <Icon name="chevron-right" size={20} />}
      </Row>
      {ring ? (
        <Row gap="lg">
          <Ring percent={percent} tone={tone} label={title} size={84} />
          <Stack grow gap="xs">
            {figures.map(figure => (
              <Figure key={figure.label} variant="title" {...figure} />
            ))}
          </Stack>
        </Row>
      ) : (
        <>
          {figures.length > 0 && (
            <Row wrap justify="space-between">
              {figures.map((figure, index) => (
                <Figure
                  key={figure.label}
                  variant={long ? 'figure' : 'hero'}
                  align={alignOf(index)}
                  {...figure}
                />
              ))}
            </Row>
          )}
          {percent != null && (
            <Bar percent={percent} tone={tone} marker={marker} label={title} />
          )}
        </>
      )}
      {children}
      {note ? <Text variant="detail">{note}</Text> : null}
    </Card>
  );
}
