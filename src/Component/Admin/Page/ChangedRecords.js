import { useState } from 'react';
import Button from '../../../Control/Button/Button';
import Text from '../../../Control/Display/Text';
import { Stack } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { differenceOf } from '../describeChange';

const SHOWN_AT_FIRST = 3;

// The records that an entry of the audit log changed, with before and after.
export default function ChangedRecords({ changes, named }) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shown = open ? changes : changes.slice(0, SHOWN_AT_FIRST);
  return (
    <Stack gap="xs">
      {shown.map(({ record, differences }, index) => (
        <Stack key={index} gap={0}>
          <Text variant="label">{record}</Text>
          <Text variant="detail">
            {differences
              .map(difference => differenceOf(difference, named, format))
              .join(' · ')}
          </Text>
        </Stack>
      ))}
      {shown.length < changes.length && (
        <Stack align="flex-start">
          <Button
            variant="text"
            title={`Show ${format.number(changes.length - shown.length)} more`}
            onPress={() => setOpen(true)}
          />
        </Stack>
      )}
    </Stack>
  );
}
