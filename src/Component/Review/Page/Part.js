import Button from '../../../Control/Button/Button';
import Text from '../../../Control/Display/Text';
import { Row, Stack } from '../../../Control/Layout/Layout';
import { useWide } from '../../../Themes/theme';
import { useOpenLink } from '../../Reports/useOpenLink';
import { joined } from '../../Territory/words';

// A part of the review, kept on one sheet, with the way to the report that it came from.
export default function Part({ title, note, swipes, link, children }) {
  const open = useOpenLink();
  const wide = useWide();
  const caption = joined([note, swipes && !wide && 'Swipe for more columns']);
  return (
    <Stack gap="xs" dataSet={{ print: 'together' }}>
      <Row>
        <Stack grow gap={0}>
          <Text heading variant="strong">
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </Stack>
        <Stack dataSet={{ print: 'hide' }}>
          <Button
            variant="text"
            title="Report"
            aria-label={`Report: ${title}`}
            onPress={() => open(link)}
          />
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}
