// Widgets whose input takes another way on phones than in a browser.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import TrendChart from '../../src/Control/Chart/TrendChart';
import DateField from '../../src/Control/Form/DateField';
import { android } from './doubles/dateTimePicker';

test('a trend names the point under the finger', async () => {
  const data = ['Jan', 'Feb', 'Mar'].map((label, value) => ({ label, value }));
  render(<TrendChart label="Calls" data={data} />);
  const chart = screen.getByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } });
  const hidden = { includeHiddenElements: true };
  expect(screen.getByText('Mar: 2', hidden)).toBeTruthy();

  expect(chart.props.onStartShouldSetResponder()).toBe(true);
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 80 } });
  expect(screen.getByText('Jan: 0', hidden)).toBeTruthy();
  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 190 } });
  expect(screen.getByText('Feb: 1', hidden)).toBeTruthy();
});

// Each platform's way to turn the picker to a date, and then to accept it.
const { turnTo, accept } = Platform.select({
  android: {
    turnTo: date => (android.dialog.shown = date),
    accept: () => act(() => android.dialog.accept()),
  },
  ios: {
    turnTo: date =>
      fireEvent(
        screen.getByTestId('date-time-picker'),
        'valueChange',
        {},
        date,
      ),
    accept: () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
  },
});

test('a date being picked outlasts a redraw of its form', async () => {
  const field = onChange => (
    <SafeAreaProvider>
      <DateField label="From" value="2027-03-10" onChange={onChange} />
    </SafeAreaProvider>
  );
  const [stale, fresh] = [jest.fn(), jest.fn()];
  render(field(stale));
  await act(async () => fireEvent.press(screen.getByRole('button')));
  turnTo(new Date(2027, 2, 25));
  screen.rerender(field(fresh));
  accept();
  expect(fresh.mock.calls).toEqual([['2027-03-25']]);
  expect(stale).not.toHaveBeenCalled();
});
