import { useEffect } from 'react';
import { Platform, View } from 'react-native';

function check({ value, minimumDate, maximumDate }) {
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) {
    throw new Error('A date or time must be specified as `value` prop');
  }
  if (minimumDate > maximumDate) {
    throw new Error('minimumDate is after maximumDate');
  }
}

// Android's dialog, or null. `shown` is where the person has turned it to.
export const android = { dialog: null };

export const DateTimePickerAndroid = {
  // Opening it again turns it back to `value`.
  open(options) {
    check(options);
    const answer = reply => {
      android.dialog = null;
      reply();
    };
    const dialog = {
      shown: options.value,
      accept: () => answer(() => options.onValueChange({}, dialog.shown)),
      cancel: () => answer(options.onDismiss),
    };
    android.dialog = dialog;
  },
  async dismiss() {
    android.dialog = null;
  },
};

// As the real one does, it opens the dialog again whenever a callback is new.
function AndroidPicker(props) {
  useEffect(() => DateTimePickerAndroid.open(props), [props]);
  return null;
}

export default function DateTimePicker(props) {
  check(props);
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <View testID="date-time-picker" {...props} />
  );
}
