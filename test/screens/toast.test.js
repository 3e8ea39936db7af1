import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { toast, ToastHost } from '../../src/Control/toast';

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

test('Undo keeps a touch that the toast’s host would take for a swipe', async () => {
  const onPress = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <ToastHost />
    </SafeAreaProvider>,
  );
  act(() => toast('Call deleted', { action: { label: 'Undo', onPress } }));
  const undo = await screen.findByRole('button', { name: 'Undo' });
  expect(undo.props.onResponderTerminationRequest()).toBe(false);
  fireEvent.press(undo);
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Call deleted')).toBeNull();
});
