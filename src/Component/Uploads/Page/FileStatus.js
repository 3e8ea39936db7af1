import Bar from '../../../Control/Chart/Bar';
import Card from '../../../Control/Display/Card';
import Notice from '../../../Control/Display/Notice';
import Spinner from '../../../Control/Display/Spinner';
import { useFormat } from '../../../Hooks/useFormat.js';

const WORKING = { preview: 'Checking the rows', commit: 'Storing the rows' };

function outcomeOf({ created, updated, unchanged, errors }, committed, format) {
  const rows = format.count(created + updated, 'row');
  const faulty = format.count(errors.length, 'row');
  if (committed) {
    return {
      tone: 'success',
      message: errors.length
        ? `${rows} stored, and ${faulty} left out. Fix the file and upload it again.`
        : `${rows} stored.`,
    };
  }
  const waiting = errors.filter(error => error.asked).length;
  if (waiting)
    return {
      tone: 'warning',
      message: `Nothing is stored yet. Answer below to bring in ${format.count(waiting, created + updated ? 'more row' : 'row')}.`,
    };
  if (created + updated) {
    return errors.length
      ? {
          tone: 'warning',
          message: `Nothing is stored yet. Commit stores ${rows} and leaves out ${faulty} with errors.`,
        }
      : { message: `Nothing is stored yet. Commit stores ${rows}.` };
  }
  if (errors.length)
    return {
      tone: 'warning',
      message:
        'Nothing to store. Fix the rows below and choose the file again.',
    };
  return {
    message: unchanged
      ? 'Nothing to store: no row changes anything.'
      : 'The file has no rows below its headings.',
  };
}

export default function FileStatus({
  file,
  step,
  sent,
  failure,
  report,
  committed,
  source,
  canRetry,
  retry,
}) {
  const format = useFormat();
  if (WORKING[step]) {
    return (
      <Card title={file.name} subtitle={sent < 1 ? 'Sending' : undefined}>
        {sent < 1 ? (
          <Bar tone="brand" label="Sent so far" percent={sent * 100} />
        ) : (
          <Spinner label={WORKING[step]} />
        )}
      </Card>
    );
  }
  if (failure)
    return (
      <Notice
        tone={source && !report ? 'warning' : 'danger'}
        title={file?.name}
        message={failure}
        action={canRetry && { label: 'Try again', onPress: retry }}
      />
    );
  return report ? (
    <Notice title={file.name} {...outcomeOf(report, committed, format)} />
  ) : null;
}
