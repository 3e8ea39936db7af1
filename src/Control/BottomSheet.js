import { useEffect, useRef } from 'react';
import ActionSheet from 'react-native-actions-sheet';
import { makeStyles } from '../Themes/theme';

export default function BottomSheet({ onClose, children }) {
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
  return (
    <ActionSheet
      ref={sheet}
      onRequestClose={requestClose}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
    >
      {children}
    </ActionSheet>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  sheet: {
    maxHeight: '92%',
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
