import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import Button from '../Button/Button';
import FieldButton from './FieldButton';
import Sheet from '../Overlay/Sheet';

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

// The library's component opens the dialog anew at each redraw, which undoes what the user has chosen so far.
function AndroidDialog(props) {
  const latest = useRef();
  latest.current = props;
  useEffect(() => {
    const { onAccept, onClose, ...picker } = latest.current;
    DateTimePickerAndroid.open({
      ...picker,
      onValueChange: (_, date) => latest.current.onAccept(date),
      onDismiss: () => latest.current.onClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(picker.mode);
    };
  }, []);
  return null;
}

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
        <AndroidDialog {...picker} onAccept={accept} onClose={close} />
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
