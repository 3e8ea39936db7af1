import { useNavigation } from '@react-navigation/native';
import { monthOf } from '../../../../domain/dates.js';
import { useToday } from '../../../Hooks/useRecords.js';
import MonthTarget from './MonthTarget';

export default function TargetCard() {
  const navigation = useNavigation();
  return (
    <MonthTarget
      title="Secondary sales"
      month={monthOf(useToday())}
      onPress={() => navigation.navigate('MyTargets')}
    />
  );
}
