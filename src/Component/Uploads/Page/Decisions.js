import Button from '../../../Control/Button/Button';
import { Row } from '../../../Control/Layout/Layout';
import Columns from './Columns';
import FileChoices from './FileChoices';
import Question from './Question';

// All that the admin can say about a file before committing it.
export default function Decisions({ kind, upload, onMove }) {
  const { source, report, choices, choose } = upload;
  const { looksLike } = source;
  const shared = { source, choices, choose };

  if (looksLike && !choices.confirmed) {
    return (
      <>
        <Row wrap>
          <Button
            title={`Upload as ${looksLike.label.toLowerCase()}`}
            onPress={() => onMove(looksLike.entity)}
          />
          <Button
            variant="secondary"
            title={`Read as ${kind.label.toLowerCase()} anyway`}
            onPress={() => choose({ confirmed: true })}
          />
        </Row>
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
