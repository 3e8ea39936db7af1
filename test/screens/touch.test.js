import { fireEvent, render, screen } from '@testing-library/react-native';
import Button from '../../src/Control/Button/Button';

test('the second half of a double tap presses only the same control', () => {
  const pressed = [];
  render(
    ['Save', 'Add'].map(title => (
      <Button key={title} title={title} onPress={() => pressed.push(title)} />
    )),
  );
  function tap(name, timestamp, pageY = 700) {
    const control = screen.getByRole('button', { name });
    fireEvent(control, 'touchStart');
    fireEvent.press(control, {
      currentTarget: control,
      nativeEvent: { pageX: 300, pageY, timestamp },
    });
    return pressed.splice(0);
  }
  expect(tap('Save', 0)).toEqual(['Save']);
  expect(tap('Save', 200)).toEqual(['Save']);
  expect(tap('Add', 400, 710)).toEqual([]);
  expect(tap('Add', 800)).toEqual(['Add']);
  expect(tap('Save', 900, 600)).toEqual(['Save']);
});
