import { percent } from '../../../../domain/values/money.js';
import { isDone } from '../../../../domain/calls/worklist.js';
import Bar from '../../../Control/Chart/Bar';
import { Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';

const NAMED = 6;

export default function Unvisited({ day: { worklist, progress } }) {
  const { planned, done } = progress;
  if (!planned) return null;
  const names = worklist
    .filter(row => row.planned && !isDone(row))
    .map(({ outlet, call }) => outlet.name + (call ? ' (not met)' : ''));
  const more = names.length - NAMED;
  return (
    <Stack gap="xs">
      <Text variant="label">
        {done} of {planned} planned calls made
      </Text>
      <Bar percent={percent(done, planned)} label="Planned calls made" />
      {names.length > 0 && (
        <Text variant="detail">
          Planned but not visited: {names.slice(0, NAMED).join(', ')}
          {more > 0 && ` and ${more} more`}
        </Text>
      )}
    </Stack>
  );
}
