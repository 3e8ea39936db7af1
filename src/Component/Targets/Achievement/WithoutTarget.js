import Card from '../../../Control/Display/Card';
import Chip from '../../../Control/Button/Chip';
import { Row } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';

const NAMED = 24;

// `onSet` is given to those who may set targets.
export default function WithoutTarget({ reps, onSet }) {
  const format = useFormat();
  const named = reps.slice(0, NAMED);
  if (!reps.length) return null;
  return (
    <Card
      title={`${format.count(reps.length, 'rep')} with no target`}
      subtitle={
        onSet ? 'Choose one to set their targets.' : 'An admin sets targets.'
      }
    >
      {onSet ? (
        <Row wrap gap={0}>
          {named.map(({ repId, rep }) => (
            <Chip
              key={repId}
              icon="plus"
              label={rep}
              onPress={() => onSet(repId)}
            />
          ))}
        </Row>
      ) : (
        <Text>{named.map(({ rep }) => rep).join(', ')}</Text>
      )}
      {reps.length > NAMED && (
        <Text variant="detail">The others are in the table, under Reps.</Text>
      )}
    </Card>
  );
}
