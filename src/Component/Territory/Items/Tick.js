import IconButton from '../../../Control/Button/IconButton';

export default function Tick({ checked, label, onPress }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      {...{ label, onPress }}
    />
  );
}
