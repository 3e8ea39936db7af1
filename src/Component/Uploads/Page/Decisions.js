import Button from '../../../Control/Button/Button';
import { Grid } from '../../../Control/Layout/Layout';
import Columns from './Columns';
import FileChoices from './FileChoices';
import Question from './Question';

// All that the admin can say about a file before committing it.
export default function Decisions({ kind, upload, onMove }) {
  const { source, report, choices, choose } = upload;
  const { looksLike } = source;
  const shared = { source, choices, choose };

  // The workbook's next sheet can follow without choosing the file again.
  if (upload.committed)
    return source.sheets ? <FileChoices {...shared} /> : null;
  if (looksLike && !choices.confirmed) {
    return (
      <>
        <Grid min={240}>
          <Button
            title={`Upload as ${looksLike.label.toLowerCase()}`}
            onPress={() => onMove(looksLike.entity)}
          />
          <Button
            variant="secondary"
            title={`Read as ${kind.label.toLowerCase()} anyway`}
            onPress={() => choose({ confirmed: true })}
          />
        </Grid>
        <FileChoices {...shared} />
      </>
    );
  }
  return (
    <>
      <FileChoices {...shared} />
      {report?.questions.map(question => (
        <Question key={question.topic} question={question} {...shared} />
      ))}
      {source.headings && <Columns fields={kind.fields} {...shared} />}
    </>
  );
}
