import {
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, TextInput, View } from 'react-native';
import * as z from 'zod';
import Button from '../../src/Control/Button/Button';
import DateField from '../../src/Control/Form/DateField';
import FormField from '../../src/Control/Form/FormField';
import Scroller from '../../src/Control/Layout/Scroller';
import { useSubmit } from '../../src/Hooks/useSubmit.js';

const given = z.string().min(1, 'Required');

function Form({ date }) {
  const { control, submit } = useSubmit({
    schema: z.object({ date: given, name: given }),
    defaultValues: { date, name: '' },
  });
  return (
    <Scroller testID="body">
      <FormField control={control} name="date" label="Date" as={DateField} />
      <FormField control={control} name="name" label="Name" />
      <Button title="Save" onPress={submit} />
    </Scroller>
  );
}

const lay = (kind, top, bottom) =>
  jest
    .spyOn(kind.prototype, 'getBoundingClientRect')
    .mockReturnValue({ top, bottom });
const { scrollTo } = ScrollView.prototype;
const save = () => fireEventAsync.press(screen.getByText('Save'));

beforeEach(() => {
  jest.clearAllMocks();
  lay(ScrollView, 100, 400);
});

test('a failed submit goes to the first faulty field each time, be it a date', async () => {
  await renderAsync(<Form date="" />);
  lay(View, 600, 700);
  await save();
  await save();
  expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual([336, 336]);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(2);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
});

test('a faulty text field that is in view only takes the focus', async () => {
  await renderAsync(<Form date="2027-03-10" />);
  lay(View, 200, 300);
  await save();
  expect(scrollTo).not.toHaveBeenCalled();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('the field being typed in moves above the keyboard', async () => {
  await renderAsync(<Form date="" />);
  const body = screen.getByTestId('body');
  const resize = height =>
    fireEvent(body, 'layout', { nativeEvent: { layout: { height } } });
  resize(640);
  fireEvent(body, 'focus', {
    stopPropagation() {},
    target: {
      isConnected: true,
      getBoundingClientRect: () => ({ top: 500, bottom: 544 }),
    },
  });
  resize(600);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(300);
  expect(scrollTo).toHaveBeenCalledWith({ y: 180, animated: false });
});
