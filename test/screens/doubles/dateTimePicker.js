import { View } from 'react-native';

function check({ value, minimumDate, maximumDate }) {
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) {
    throw new Error('A date or time must be specified as `value` prop');
  }
  if (minimumDate > maximumDate) {
    throw new Error('minimumDate is after maximumDate');
  }
}

export const DateTimePickerAndroid = {
  open: jest.fn(check),
  dismiss: jest.fn(),
};

export default function DateTimePicker(props) {
  check(props);
  return <View testID="date-time-picker" {...props} />;
}
