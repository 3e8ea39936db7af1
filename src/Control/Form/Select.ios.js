import { useState } from 'react';
import { useTheme } from '../../Themes/theme';
import Button from '../Button/Button';
import FieldButton from './FieldButton';
import OptionPicker from './OptionPicker';
import Sheet from '../Overlay/Sheet';

// iOS draws the picker as a tall wheel, so it opens in a sheet.
export default function Select({ options, value, onChange, ...field }) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <FieldButton
      {...field}
      text={options.find(option => option.value === value)?.label}
      onPress={() => setOpen(true)}
    >
      <Sheet
        visible={open}
        title={field.label}
        onClose={close}
        footer={<Button grow title="Done" onPress={close} />}
      >
        <OptionPicker
          {...{ options, value, onChange }}
          placeholder={field.placeholder}
          accessibilityLabel={field.label}
          itemStyle={{ color: colors.text }}
        />
      </Sheet>
    </FieldButton>
  );
}
