import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import { Row, Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useById } from '../../../Hooks/useRecords.js';
import { makeStyles } from '../../../Themes/theme';
import MoveCall from '../../Call/Items/MoveCall';
import { KINDS } from '../kinds';
import { useRemedies } from '../useRemedies';
import BothVersions from './BothVersions';

const STATES = {
  pending: { label: 'Pending', tone: 'info' },
  error: { label: 'Refused', tone: 'danger' },
  conflict: { label: 'Not applied', tone: 'warning' },
};

function Remedies({ entry, kind }) {
  return (
    <Row wrap gap="sm">
      {entry.entity === 'calls' && <MoveCall callId={entry.id} />}
      {useRemedies(entry, kind).map(remedy => (
        <Button
          key={remedy.title}
          variant="secondary"
          label={`${remedy.title}: ${kind.title}`}
          {...remedy}
        />
      ))}
    </Row>
  );
}

export default function UnsentRecord({ entry }) {
  const { entity, data, status, message } = entry;
  const kind = KINDS[entity](data, useFormat(), useById('products'));
  const styles = useStyles();
  const state = STATES[status];
  return (
    <Card flush>
      <ListRow
        plain
        icon={kind.icon}
        tone={state.tone}
        title={kind.title}
        detail={kind.detail}
        pills={[state, data.deleted && { label: 'Deleted' }]}
      />
      {status === 'pending' ? null : (
        <Stack gap="sm" style={styles.trouble}>
          <Text tone={state.tone}>{message}</Text>
          {status === 'conflict' && <BothVersions entry={entry} />}
          <Remedies key={entry.id} entry={entry} kind={kind} />
        </Stack>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  trouble: { padding: space.md, paddingTop: 0 },
}));
