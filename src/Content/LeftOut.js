import { useNavigation } from '@react-navigation/native';
import Notice from '../Control/Display/Notice';
import { useFormat } from '../Hooks/useFormat.js';

// Goes above figures that leave out `count` records, or changes to them, which the server refused.
export default function LeftOut({ count, noun }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    count > 0 && (
      <Notice
        tone="warning"
        title={`The server refused ${format.count(count, noun)}`}
        message="These figures leave out what was refused."
        action={{ label: 'Fix', onPress: () => navigation.navigate('Sync') }}
      />
    )
  );
}
