// Working the app's controls by their names. The last match is the one in the topmost screen or sheet.
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';
import { Platform } from 'react-native';
import { android } from '../doubles/dateTimePicker';
import { until } from './watch';

export const find = (name, role = 'button') =>
  until(`the ${role} ${name}`, () =>
    screen.queryAllByRole(role, { name, disabled: false, busy: false }).at(-1),
  );

export const findById = id => until(id, () => screen.queryByTestId(id));

export const see = text =>
  until(text, () => screen.queryAllByText(text).at(-1));

// Unlike a finger, this reaches behind an open sheet. After a sheet's save, first wait for its result.
export async function press(name, role) {
  fireEvent.press(await find(name, role));
}

export async function type(label, text) {
  const field = await until(`the field ${label}`, () =>
    screen
      .queryAllByLabelText(label)
      .findLast(view => view.type === 'TextInput'),
  );
  fireEvent.changeText(field, text);
}

const openField = label => press(new RegExp(`^${label}:`));

export async function choose(label, option) {
  if (Platform.OS === 'ios') await openField(label);
  const picker = await until(`the list ${label}`, () =>
    screen
      .UNSAFE_queryAllByType(Picker)
      .findLast(({ props }) => props.accessibilityLabel === label),
  );
  const items = picker.props.children.map(item => item.props);
  const index = items.findIndex(item => item.label === option);
  fireEvent(picker, 'valueChange', items[index].value, index);
  if (Platform.OS === 'ios') await press('Done');
}

export async function pickDate(label, text) {
  const date = moment(text).toDate();
  await openField(label);
  if (Platform.OS === 'ios') {
    fireEvent(await findById('date-time-picker'), 'valueChange', {}, date);
    await press('Done');
  } else {
    android.dialog.shown = date;
    act(() => android.dialog.accept());
  }
}
