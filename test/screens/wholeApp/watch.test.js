import { renderAsync } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import Loadable from '../../../src/Content/Loadable';
import { settle, takeProblems, watchConsole } from './watch';

const Count = ({ count }) => count && <Text>{count} calls</Text>;

test('a warning, text outside <Text> and a failed load are noticed', async () => {
  await renderAsync(
    <View>
      <Count count={0} />
      <Count count={2} />
      <Loadable error="No such report" />
    </View>,
  );
  watchConsole();
  console.error('Each child needs a %s', 'key');
  await settle();
  expect(takeProblems()).toEqual([
    'Each child needs a key',
    '"0" is in <View>, outside <Text>',
    'This could not be loaded',
  ]);
});
