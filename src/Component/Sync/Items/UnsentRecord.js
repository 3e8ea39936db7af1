import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import Button from '../../../Control/Button';
import { Row } from '../../../Control/Layout';
import ListRow from '../../../Control/ListRow';
import { confirm } from '../../../Control/questions';
import Text from '../../../Control/Text';
import { toast } from '../../../Control/toast';
import {
  resendRecord,
  withdrawRecord,
} from '../../../Controller/RecordController.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useById } from '../../../Hooks/useRecords.js';
import { KINDS } from '../kinds';

const STATES = {
  pending: { label: 'Pending', tone: 'info' },
  error: { label: 'Refused', tone: 'danger' },
  conflict: { label: 'Not applied', tone: 'warning' },
};

// The others lose a conflict only to a decision, which sending again cannot undo.
const RESENDABLE = [
  'outlets',
  'calls',
  'dayTemplates',
  'tourPlans',
  'expenses',
  'sales',
];

export default function UnsentRecord({ entry }) {
  const { entity, id, data, status, message } = entry;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { icon, title, detail, mend } = KINDS[entity](
    data,
    useFormat(),
    useById('products'),
  );
  const state = STATES[status];

  const run = thunk =>
    dispatch(thunk).catch(error => toast(error.message, { tone: 'danger' }));
  const withdraw = async () => {
    const question = {
      title: `Withdraw “${title}”?`,
      message:
        'What you entered on this device is dropped. Anything that the server already has stays.',
      confirmLabel: 'Withdraw',
      danger: true,
    };
    if (await confirm(question)) run(withdrawRecord(entity, id));
  };

  const actions = [
    status === 'conflict' && {
      title: 'Keep the server’s',
      onPress: () => run(withdrawRecord(entity, id)),
    },
    status === 'conflict' &&
      RESENDABLE.includes(entity) && {
        title: 'Send mine again',
        onPress: () => run(resendRecord(entity, id)),
      },
    status === 'error' &&
      data.date &&
      ['calls', 'dcrs'].includes(entity) && {
        title: 'Open the day',
        onPress: () => navigation.navigate('Day', { date: data.date }),
      },
    status === 'error' &&
      entity !== 'dcrs' &&
      !data.deleted && {
        title: 'Mend',
        onPress: () => navigation.navigate(...mend),
      },
    status === 'error' && {
      title: 'Withdraw',
      tone: 'danger',
      onPress: withdraw,
    },
  ].filter(Boolean);

  return (
    <ListRow
      icon={icon}
      tone={state.tone}
      title={title}
      detail={detail}
      pills={[state, data.deleted && { label: 'Deleted' }]}
    >
      {status === 'pending' ? null : (
        <>
          <Text tone={state.tone}>{message}</Text>
          <Row wrap gap="sm">
            {actions.map(action => (
              <Button
                key={action.title}
                variant="secondary"
                label={`${action.title}: ${title}`}
                {...action}
              />
            ))}
          </Row>
        </>
      )}
    </ListRow>
  );
}
