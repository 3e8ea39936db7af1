import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../Control/Button';
import { Row } from '../../../Control/Layout';
import Notice from '../../../Control/Notice';
import { useFormat } from '../../../Hooks/useFormat';
import { selectCallDrafts } from '../../../Redux/callSelectors';
import discardDraft from '../discardDraft';

export default function DraftNotices() {
  const drafts = useSelector(selectCallDrafts);
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const format = useFormat();

  return drafts.map(({ key, params, outletName }) => (
    <Notice
      key={key}
      tone="warning"
      icon="pencil-outline"
      title={`${params.callId ? 'Unsaved changes' : 'Unfinished call'}: ${outletName}`}
      message={`${format.relativeDate(params.date)}. It is not in your report yet.`}
    >
      <Row>
        <Button
          variant="secondary"
          title="Continue"
          label={`Continue the call on ${outletName}`}
          onPress={() => navigation.navigate('Call', params)}
        />
        <Button
          variant="text"
          tone="warning"
          title="Discard"
          label={`Discard the draft for ${outletName}`}
          onPress={() => discardDraft(dispatch, key, outletName)}
        />
      </Row>
    </Notice>
  ));
}
