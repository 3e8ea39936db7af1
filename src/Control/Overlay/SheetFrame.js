import { View } from 'react-native';
import { makeStyles, useWide } from '../../Themes/theme';
import BottomSheet from './BottomSheet';
import Dialog from './Dialog';
import IconButton from '../Button/IconButton';
import { Row, Stack } from '../Layout/Layout';
import Scroller from '../Layout/Scroller';
import Text from '../Display/Text';
import { ToastHost } from './toast';

const BODY = { body: true };
// The screen behind would take this field for its own, and scroll to it.
const keepToSheet = event => event.stopPropagation();

export default function SheetFrame({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  width,
  overlay,
  children,
}) {
  const styles = useStyles();
  const wide = useWide();
  const Frame = wide ? Dialog : BottomSheet;
  return (
    <Frame
      title={title}
      onClose={onClose}
      width={width}
      docked={!wide}
      above={<ToastHost position="top" />}
    >
      <Row style={styles.head}>
        <Stack grow gap={2}>
          <Text heading variant="title">
            {title}
          </Text>
          {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
        </Stack>
        <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
      </Row>
      {scroll ? (
        <Scroller
          dataSet={BODY}
          style={styles.shrink}
          contentContainerStyle={styles.body}
        >
          {children}
        </Scroller>
      ) : (
        <View
          dataSet={BODY}
          onFocus={keepToSheet}
          style={[styles.shrink, styles.body, styles.tall]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <Row justify="flex-end" style={styles.foot}>
          {footer}
        </Row>
      ) : null}
      {overlay}
    </Frame>
  );
}

const useStyles = makeStyles(({ colors, space, hairline }) => ({
  head: { padding: space.sm, paddingTop: space.md, paddingLeft: space.lg },
  shrink: { flexGrow: 0, flexShrink: 1 },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  tall: { height: 520, paddingBottom: space.sm },
  foot: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: hairline,
    borderColor: colors.border,
  },
}));
