import { listUploads } from '../../API/UploadsAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import ChipGroup from '../../Control/Button/ChipGroup';
import { useFormat } from '../../Hooks/useFormat.js';
import { useQuery } from '../../Hooks/useServer.js';
import NewUserCodes from '../Codes/NewUserCodes';
import ColumnGuide from './Page/ColumnGuide';
import Counts from './Page/Counts';
import Decisions from './Page/Decisions';
import FileStatus from './Page/FileStatus';
import UploadReport from './Page/UploadReport';
import { useUpload } from './useUpload.js';

export default function UploadScreen({ navigation, route }) {
  const format = useFormat();
  const uploads = useQuery(listUploads);
  const kind =
    uploads.data?.find(({ entity }) => entity === route.params?.entity) ??
    uploads.data?.[0];
  const upload = useUpload(kind?.entity);
  const { file, source, report, step, committed } = upload;
  const isReviewing = source && !committed;
  const toStore = report && !committed ? report.created + report.updated : 0;

  function move(entity) {
    upload.moveTo(entity);
    navigation.setParams({ entity });
  }

  const footer = kind && (
    <>
      <Button
        grow
        variant={isReviewing ? 'secondary' : 'primary'}
        icon={isReviewing ? undefined : 'file-upload-outline'}
        title={file ? 'Choose another file' : 'Choose file'}
        disabled={Boolean(step)}
        onPress={upload.pick}
      />
      {toStore > 0 && (
        <Button
          grow
          title={`Commit ${format.count(toStore, 'row')}`}
          busy={Boolean(step)}
          disabled={Boolean(step)}
          onPress={upload.commit}
        />
      )}
    </>
  );

  return (
    <Screen title="Master upload" footer={footer}>
      <Loadable {...uploads}>
        {all => (
          <>
            <ChipGroup
              label="What to upload"
              options={all.map(one => ({
                value: one.entity,
                label: one.label,
              }))}
              value={kind.entity}
              disabled={Boolean(step)}
              onChange={entity => navigation.setParams({ entity })}
            />
            <FileStatus {...upload} />
            {kind.entity === 'users' && !isReviewing && <NewUserCodes />}
            {report && <Counts report={report} />}
            {source && step !== 'commit' && (
              <Decisions
                key={`${kind.entity} ${file.name}`}
                kind={kind}
                upload={upload}
                onMove={move}
              />
            )}
            {report ? (
              <UploadReport
                key={kind.entity}
                report={report}
                committed={committed}
              />
            ) : null}
            {!report && <ColumnGuide {...kind} />}
          </>
        )}
      </Loadable>
    </Screen>
  );
}
