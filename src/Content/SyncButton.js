import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import IconButton from '../Control/Button/IconButton';
import { selectErrorCount, selectPendingCount } from '../Redux/selectors.js';

export default function SyncButton() {
  const pending = useSelector(selectPendingCount);
  const errors = useSelector(selectErrorCount);
  const running = useSelector(state => state.sync.running);
  const navigation = useNavigation();
  const label = [
    'Sync',
    pending && `${pending} pending`,
    errors && `${errors} with errors`,
  ]
    .filter(Boolean)
    .join(', ');
  const resting = errors ? 'sync-alert' : 'sync';
  return (
    <IconButton
      icon={running ? 'cloud-sync-outline' : resting}
      tone="onBrand"
      label={label}
      badge={pending + errors}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
