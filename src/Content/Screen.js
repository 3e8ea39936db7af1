import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  startTransition,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { KeyboardAvoidingView, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../Control/Layout/bare';
import Clearance from '../Control/Layout/Clearance';
import FloatingPill from '../Control/Button/FloatingPill';
import { Row } from '../Control/Layout/Layout';
import Scroller from '../Control/Layout/Scroller';
import { takeFocus } from '../Control/Form/focus';
import { makeStyles, useTheme, useWide } from '../Themes/theme';
import Header from './Header';
import Shell from './Shell';
import StatusNotices from './StatusNotices';

const WIDTHS = { form: 680, page: 1200, full: '100%' };
const PILL_ROOM = 72;
const SCROLLER = { pageScroller: true };
const PRINT_PAGE = { print: 'page' };

export default function Screen({
  title,
  subtitle,
  action,
  onBack,
  header = true,
  top,
  banner,
  scroll = true,
  padded = true,
  width = 'page',
  footer,
  floating,
  onRefresh,
  refreshing = false,
  scrollRef,
  around = content => content,
  children,
}) {
  const { role } = useContext(Shell);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { space } = useTheme();
  const styles = useStyles();
  const gutter = useWide() ? space.xl : space.md;

  useEffect(() => {
    // It names the browser's tab, and redraws the whole stack to do so.
    startTransition(() => navigation.setOptions({ title }));
  }, [navigation, title]);

  const main = useRef(null);
  useFocusEffect(useCallback(() => takeFocus(main.current), []));

  const column = [styles.column, { maxWidth: WIDTHS[width] }];
  const padding = padded && { paddingHorizontal: gutter, paddingTop: gutter };
  const homeBar = footer ? 0 : insets.bottom;
  const clearance =
    (padded ? gutter : 0) + homeBar + (floating ? PILL_ROOM : 0);

  const body = scroll ? (
    <Scroller
      ref={scrollRef}
      dataSet={SCROLLER}
      contentContainerStyle={styles.content}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
        )
      }
    >
      {banner}
      <Box
        dataSet={PRINT_PAGE}
        style={[column, styles.body, padding, { paddingBottom: clearance }]}
      >
        {children}
      </Box>
    </Scroller>
  ) : (
    <Box
      dataSet={PRINT_PAGE}
      style={[column, styles.body, styles.fill, padding]}
    >
      <Clearance value={clearance}>{children}</Clearance>
    </Box>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which a footer already leaves room.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      {header && <Header {...{ title, subtitle, action, onBack }} />}
      {header && role !== 'guest' && <StatusNotices role={role} />}
      {top}
      <Box
        ref={main}
        role="main"
        style={[
          styles.fill,
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {/* Before the body, so that Tab reaches it before a long list. */}
        {floating ? (
          <Box
            dataSet={{ print: 'hide' }}
            style={[
              styles.floating,
              { right: gutter + space.xs, bottom: space.lg + homeBar },
            ]}
          >
            <FloatingPill {...floating} />
          </Box>
        ) : null}
        {around(body)}
      </Box>
      {footer ? (
        <Box
          dataSet={{ print: 'hide' }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <Box style={[column, { paddingHorizontal: gutter }]}>
            <Row justify="flex-end" style={styles.footerRow}>
              {footer}
            </Row>
          </Box>
        </Box>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, space, hairline }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  body: { flexGrow: 1, gap: space.md },
  floating: { position: 'absolute', zIndex: 1 },
  footer: {
    borderTopWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footerRow: {
    width: '100%',
    maxWidth: WIDTHS.form,
    alignSelf: 'flex-end',
    paddingVertical: space.md,
  },
}));
