import Text from '../../../Control/Display/Text';
import { Stack } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { joined, kindOf } from '../words';

// One of two outlets that may be the same, with what tells them apart.
export default function Candidate({ outlet }) {
  const format = useFormat();
  const { visitClass, code, registrationNo, progress } = outlet;
  const lines = [
    [kindOf(outlet), visitClass && `Class ${visitClass}`, outlet.hospital],
    [outlet.address],
    [outlet.areaName, outlet.territoryName],
    [
      outlet.phone,
      code && `Code ${code}`,
      registrationNo && `Reg. ${registrationNo}`,
    ],
    [
      `Listed ${format.date(outlet.listedFrom)}`,
      progress.lastVisit
        ? `last met ${format.shortDate(progress.lastVisit)}`
        : 'never seen',
    ],
  ];
  return (
    <Stack grow gap={0}>
      <Text variant="strong">{outlet.name}</Text>
      {lines
        .map(joined)
        .filter(Boolean)
        .map(line => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        ))}
    </Stack>
  );
}
