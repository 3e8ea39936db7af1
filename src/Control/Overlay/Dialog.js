import { useEffect, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { makeStyles } from '../../Themes/theme';
import { focusFirstControl } from '../Form/focus';
import Overlay from './Overlay';
import tapHandlers from '../Button/tapHandlers';

export default function Dialog({
  title,
  onClose,
  docked,
  width = 520,
  above,
  children,
}) {
  const styles = useStyles();
  const panel = useRef(null);
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (shown && !docked) focusFirstControl(panel.current);
  }, [shown, docked]);
  return (
    <Overlay
      label={title}
      // Not sooner: the modal first notes where to give the focus back.
      onShow={() => setShown(true)}
      onClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="height"
        style={[styles.scrim, docked ? styles.bottom : styles.centre]}
      >
        <View
          ref={panel}
          style={[styles.panel, docked ? styles.docked : { maxWidth: width }]}
        >
          {children}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          {...tapHandlers(onClose)}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      </KeyboardAvoidingView>
      {above}
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radius, space, hairline }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  centre: { justifyContent: 'center', padding: space.xl },
  bottom: { justifyContent: 'flex-end', paddingTop: space.xxl },
  backdrop: { cursor: 'auto' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxHeight: '100%',
    borderRadius: radius.pill,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 12px 40px ${colors.shadow}`,
  },
  docked: {
    maxWidth: 640,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
