import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import Pill from '../../../Control/Display/Pill';
import { Row } from '../../../Control/Layout/Layout';
import Answer from './Answer';

// Asks for a required column that the file lacks, or that several `candidates` could be.
export default function MissingColumn({
  field,
  candidates,
  headings,
  onColumn,
  onValue,
  onEnterValue,
}) {
  const noun = field.label.toLowerCase();
  const offered = headings.filter(({ name, key }) =>
    candidates.length ? candidates.includes(name) : !key,
  );
  const oneValue = field.options ? (
    <Answer
      label={`One ${noun} for every row`}
      options={field.options.map(({ label }) => ({ value: label, label }))}
      onChange={onValue}
    />
  ) : (
    <Row>
      <Button
        variant="secondary"
        title={`One ${noun} for every row`}
        onPress={onEnterValue}
      />
    </Row>
  );

  return (
    <Card
      title={
        candidates.length
          ? `Which is the ${noun}?`
          : `No column was found for the ${noun}`
      }
      action={<Pill tone="warning" label="To answer" />}
    >
      {candidates.length === 0 && oneValue}
      {offered.length > 0 && (
        <Answer
          label={`${candidates.length ? 'Column' : 'Or the column'} with the ${noun}`}
          asList={candidates.length === 0}
          options={offered.map(({ name, samples: [sample] }) => ({
            value: name,
            label: sample ? `${name} (${sample})` : name,
          }))}
          onChange={onColumn}
        />
      )}
    </Card>
  );
}
