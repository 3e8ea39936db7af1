import uniq from 'lodash/uniq.js';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { notMetReasons } from '../../../../domain/calls/callEntry';
import Card from '../../../Control/Display/Card';
import ChipGroup from '../../../Control/Button/ChipGroup';
import FormField from '../../../Control/Form/FormField';
import { Row } from '../../../Control/Layout/Layout';
import Segmented from '../../../Control/Tabs/Segmented';
import SwitchRow from '../../../Control/Form/SwitchRow';
import TimeField from '../../../Control/Form/TimeField';
import { makeStyles } from '../../../Themes/theme';

const OUTCOMES = [
  { value: 'met', label: 'Met' },
  { value: 'notMet', label: 'Not met' },
];

function Outcome({ outletType }) {
  const [outcome, reason] = useWatch({ name: ['outcome', 'reason'] });
  const styles = useStyles();
  const reasons = uniq([...notMetReasons(outletType), reason].filter(Boolean));
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <FormField
          name="outcome"
          as={Segmented}
          label="Outcome"
          options={OUTCOMES}
          hideLabel
          grow
        />
        <FormField
          name="time"
          as={TimeField}
          label="Time"
          hideLabel
          style={styles.time}
        />
      </Row>
      {outcome === 'notMet' && (
        <FormField
          name="reason"
          as={ChipGroup}
          label="Reason"
          style={styles.reason}
          hint="A call that was not met is saved without products or quantities."
          options={reasons.map(label => ({ value: label, label }))}
        />
      )}
      <FormField
        name="jointWithManager"
        as={SwitchRow}
        label="Joint with manager"
      />
    </Card>
  );
}

export default memo(Outcome);

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs, paddingBottom: space.xs },
  reason: { marginTop: space.sm },
  time: { width: 132 },
}));
