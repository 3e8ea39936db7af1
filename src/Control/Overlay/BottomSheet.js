import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { makeStyles } from '../../Themes/theme';
import Overlay from './Overlay';
import { ScrollBase } from '../Layout/Scroller';
import tapHandlers from '../Button/tapHandlers';

// On Android the library's own Modal also brings the back button and a root for gestures.
const OWN_MODAL = Platform.OS === 'android';

export default function BottomSheet({ onClose, above, children }) {
  const styles = useStyles();
  const sheet = useRef(null);
  useEffect(() => {
    sheet.current.show();
  }, []);
  // The owner closes the sheet by unmounting it, so that it can ask first.
  const requestClose = () => {
    onClose();
    return false;
  };
  const drawn = (
    <ActionSheet
      ref={sheet}
      isModal={OWN_MODAL}
      onRequestClose={requestClose}
      backdropProps={{ ...tapHandlers(onClose), 'aria-hidden': true }}
      ExtraOverlayComponent={above}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
    >
      {/* Even when switched off, the sheet's pan gesture cancels any other scroll view on Android. */}
      <ScrollBase value={ScrollView}>{children}</ScrollBase>
    </ActionSheet>
  );
  return OWN_MODAL ? drawn : <Overlay onClose={onClose}>{drawn}</Overlay>;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  sheet: {
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
