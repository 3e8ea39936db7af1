import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform } from 'react-native';
import Button from './Button';
import FieldButton from './FieldButton';
import Sheet from './Sheet';

const MODES = {
  date: {
    stored: 'YYYY-MM-DD',
    shown: 'D MMM YYYY',
    icon: 'calendar-blank-outline',
    display: 'inline',
  },
  time: {
    stored: 'HH:mm',
    shown: 'HH:mm',
    icon: 'clock-outline',
    display: 'spinner',
  },
};

export default function ClockField({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}) {
  const { stored, shown, icon, display } = MODES[mode];
  const [draft, setDraft] = useState(null);
  const toDate = text => (text ? moment(text, stored).toDate() : undefined);
  const close = () => setDraft(null);
  const accept = date => {
    close();
    onChange(moment(date).format(stored));
  };
  const picker = {
    mode,
    value: draft,
    minimumDate: toDate(min),
    maximumDate: toDate(max),
  };
  return (
    <FieldButton
      {...field}
      icon={icon}
      text={value && moment(value, stored).format(shown)}
      onPress={() => setDraft(toDate(value) ?? new Date())}
    >
      {draft && Platform.OS === 'android' && (
        <DateTimePicker
          {...picker}
          onValueChange={(_, date) => accept(date)}
          onDismiss={close}
        />
      )}
      {draft && Platform.OS === 'ios' && (
        <Sheet
          visible
          title={field.label}
          onClose={close}
          footer={<Button grow title="Done" onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            {...picker}
            display={display}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </FieldButton>
  );
}
