// A Modal is a view controller, and UIKit makes one change to those at a time. Two closed together, or one closed as
// another opens, can leave an empty one that takes every touch. This overlay is only a view in the window.
// It also lies over the system's dialogs, so close a sheet before opening the file picker or the share dialog.
import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export default function Overlay({ onClose, children }) {
  // Left open by the field behind, it would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
