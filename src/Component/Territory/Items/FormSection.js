import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import Touch from '../../../Control/Button/Touch';
import Card from '../../../Control/Display/Card';
import Icon from '../../../Control/Display/Icon';
import IconTile from '../../../Control/Display/IconTile';
import Text from '../../../Control/Display/Text';
import { Stack } from '../../../Control/Layout/Layout';
import { makeStyles } from '../../../Themes/theme';

// Folded until it is tapped, or one of its `fields` has an error.
export default function FormSection({ icon, title, detail, fields, children }) {
  const styles = useStyles();
  const { errors } = useFormState({ name: fields });
  const [open, setOpen] = useState(false);
  if (!open && fields.some(name => errors[name])) setOpen(true);
  return (
    <Card>
      <Touch
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <IconTile icon={icon} />
        <Stack grow gap={0}>
          <Text variant="strong">{title}</Text>
          <Text variant="detail" lines={2}>
            {detail}
          </Text>
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touch>
      {open && children}
    </Card>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.field,
  },
}));
