import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../../Control/Button/IconButton';
import ListRow from '../../../Control/List/ListRow';
import { useFormat } from '../../../Hooks/useFormat';
import { useRecord } from '../../../Hooks/useRecords';
import { selectCallLock } from '../../../Redux/callSelectors';
import { selectCallDrafts } from '../../../Redux/draftSelectors';
import { selectOutletLabels } from '../../../Redux/territorySelectors';
import discardDraft from '../discardDraft';

function DraftRow({ draft: { key, params, outletName } }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const format = useFormat();
  const call = useRecord('calls', params.callId);
  const locked = useSelector(state => selectCallLock(state, params.date, call));
  const label =
    useSelector(selectOutletLabels).get(params.outletId) ?? outletName;
  return (
    <ListRow
      tone="warning"
      icon={locked ? 'lock-outline' : 'pencil-outline'}
      title={`${locked ? 'Draft' : 'Continue'}: ${label}`}
      pills={[
        {
          tone: 'warning',
          label: params.callId ? 'Unsaved changes' : 'Unfinished call',
        },
        { label: format.relativeDate(params.date) },
        locked && { label: 'Day is locked' },
      ]}
      onPress={() => navigation.navigate('Call', params)}
      trailing={
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={`Discard the draft for ${label}`}
          onPress={() => discardDraft(dispatch, key, label)}
        />
      }
    />
  );
}

// The drafts of one `date`, or without it of all.
export default function DraftNotices({ date }) {
  return useSelector(selectCallDrafts)
    .filter(draft => !date || draft.params.date === date)
    .map(draft => <DraftRow key={draft.key} draft={draft} />);
}
