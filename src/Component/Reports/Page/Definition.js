import { useState } from 'react';
import Button from '../../../Control/Button/Button';
import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import { useWide } from '../../../Themes/theme';

const ICON = 'information-outline';

// A phone keeps it folded, so that the figures come first.
export default function Definition({ text }) {
  const wide = useWide();
  const [open, setOpen] = useState(false);
  return wide || open ? (
    <Notice tone="neutral" icon={ICON}>
      <Text variant="detail">{text}</Text>
    </Notice>
  ) : (
    <Button
      variant="text"
      icon={ICON}
      title="How this is worked out"
      onPress={() => setOpen(true)}
    />
  );
}
