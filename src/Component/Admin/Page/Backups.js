import { useState } from 'react';
import { fetchBackups, saveBackup } from '../../../API/AdminAPI.js';
import Loadable from '../../../Content/Loadable';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import IconButton from '../../../Control/Button/IconButton';
import ListRow from '../../../Control/List/ListRow';
import Notice from '../../../Control/Display/Notice';
import Spinner from '../../../Control/Display/Spinner';
import Text from '../../../Control/Display/Text';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useQuery } from '../../../Hooks/useServer.js';
import { useServices } from '../../../Hooks/useServices.js';
import { fileSize } from '../../Detailing/words';

const KINDS = { nightly: 'Nightly', beforeUpgrade: 'Before an upgrade' };

function Backup({ name, kind, takenAt, size }) {
  const { api, device } = useServices();
  const { run, busy } = useAction(toastFailure);
  const when = useFormat().instant(takenAt);
  const download = () =>
    run(async () => {
      if (await saveBackup(api, device.files, name)) toast('Backup downloaded');
    });
  return (
    <ListRow
      plain
      icon="database-outline"
      title={when}
      detail={`${KINDS[kind]} · ${fileSize(size)}`}
      trailing={
        busy ? (
          <Spinner small label="Downloading" />
        ) : (
          <IconButton
            icon="download"
            label={`Download the backup of ${when}`}
            onPress={download}
          />
        )
      }
    />
  );
}

function KeptBackups({ backups, failure }) {
  const [showAll, setShowAll] = useState(false);
  const format = useFormat();
  const shown = showAll ? backups : backups.slice(0, 1);
  return (
    <>
      {failure && (
        <Notice
          tone="danger"
          title={`The nightly backup failed (${format.instant(failure.at)})`}
          message={`${failure.message} Tell whoever runs the server. It tries again every hour.`}
        />
      )}
      {shown.map(backup => (
        <Backup key={backup.name} {...backup} />
      ))}
      {shown.length < backups.length && (
        <Button
          variant="text"
          title={`Show ${backups.length - 1} earlier`}
          onPress={() => setShowAll(true)}
        />
      )}
      <Text variant="detail">
        {backups.length
          ? 'Each night’s backup stays on the server for a week. Download one now and then, and keep it somewhere safe: it holds all the company’s data.'
          : 'None yet. The server takes one every night, and keeps it for a week.'}
      </Text>
    </>
  );
}

export default function Backups() {
  const query = useQuery(fetchBackups);
  return (
    <Card title="Backups">
      <Loadable {...query}>
        {({ automatic, ...kept }) =>
          automatic ? (
            <KeptBackups {...kept} />
          ) : (
            <Text variant="detail">
              This server keeps none itself. Whoever runs its PostgreSQL
              database backs it up.
            </Text>
          )
        }
      </Loadable>
    </Card>
  );
}
