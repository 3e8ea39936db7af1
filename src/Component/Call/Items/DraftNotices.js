import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../../Control/IconButton';
import ListRow from '../../../Control/ListRow';
import { useFormat } from '../../../Hooks/useFormat';
import { selectCallDrafts } from '../../../Redux/draftSelectors';
import discardDraft from '../discardDraft';

export default function DraftNotices() {
  const drafts = useSelector(selectCallDrafts);
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const format = useFormat();

  return drafts.map(({ key, params, outletName }) => (
    <ListRow
      key={key}
      tone="warning"
      icon="pencil-outline"
      title={`Continue: ${outletName}`}
      pills={[
        {
          tone: 'warning',
          label: params.callId ? 'Unsaved changes' : 'Unfinished call',
        },
        { label: format.relativeDate(params.date) },
      ]}
      onPress={() => navigation.navigate('Call', params)}
      trailing={
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={`Discard the draft for ${outletName}`}
          onPress={() => discardDraft(dispatch, key, outletName)}
        />
      }
    />
  ));
}
