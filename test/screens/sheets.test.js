import {
  act,
  fireEvent,
  renderAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { ScrollView as SheetScrollView } from 'react-native-actions-sheet';
import Button from '../../src/Control/Button/Button';
import PickerField from '../../src/Control/Form/PickerField';
import { confirm, QuestionHost } from '../../src/Control/Overlay/questions';
import Sheet from '../../src/Control/Overlay/Sheet';
import { toast, ToastHost } from '../../src/Control/Overlay/toast';

const button = name => screen.getByRole('button', { name });
const press = name =>
  act(async () => {
    fireEvent.press(button(name));
  });

function Form() {
  const [open, setOpen] = useState(false);
  const close = async () =>
    (await confirm({ title: 'Discard?' })) && setOpen(false);
  return (
    <>
      <Button title="Open" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Form" onClose={close}>
        <PickerField label="Area" options={[{ value: 1, label: 'Town' }]} />
      </Sheet>
      <QuestionHost />
      <ToastHost />
    </>
  );
}

beforeEach(async () => {
  await renderAsync(<Form />);
  await press('Open');
});

test('a sheet’s body and its list scroll with the sheet’s own scroll view', async () => {
  await press('Area: Choose');
  expect(screen.UNSAFE_getAllByType(SheetScrollView)).toHaveLength(2);
  expect(screen.UNSAFE_getAllByType(ScrollView)).toHaveLength(2);
});

test('a question and its sheet close together, and on iOS neither is a modal', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('Close');
  const onIos = Platform.OS === 'ios';
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(onIos ? 0 : 2);
  expect(dismiss).toHaveBeenCalledTimes(onIos ? 1 : 0);
  await press('Confirm');
  expect(screen.queryByText('Form')).toBeNull();
  expect(screen.queryByText('Discard?')).toBeNull();
});

test('a toast shows over the top sheet, and outlives it', async () => {
  const onPress = jest.fn();
  const top = () => within(screen.UNSAFE_getAllByType(Sheet)[0]);
  act(() => toast('Line removed', { action: { label: 'Undo', onPress } }));
  expect(top().getByText('Line removed')).toBeTruthy();
  await press('Close');
  expect(screen.getAllByText('Line removed')).toHaveLength(1);
  await press('Confirm');
  expect(top().queryByText('Line removed')).toBeNull();

  // The toast's host claims any touch that moves, unless the button refuses.
  expect(button('Undo').props.onResponderTerminationRequest()).toBe(false);
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  await press('Open');
  expect(screen.queryByText('Line removed')).toBeNull();
});
