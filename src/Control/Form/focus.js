import { AccessibilityInfo, Keyboard } from 'react-native';

// A phone has no Tab key.
export function takeFocus() {}

export function focusFirstControl() {}

export function showStart() {}

// For a picker, date or choice, which on a phone only a screen reader can focus.
export function focusField(view) {
  Keyboard.dismiss();
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
