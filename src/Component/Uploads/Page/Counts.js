import StatTile from '../../../Content/StatTile';
import { Grid } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { ACTIONS } from '../words.js';

export default function Counts({ report }) {
  const format = useFormat();
  const leftOut = report.errors.length;
  return (
    <Grid min={150}>
      {Object.entries(ACTIONS).map(([action, { label }]) => (
        <StatTile
          key={action}
          label={label}
          value={format.number(report[action])}
        />
      ))}
      <StatTile
        label="Left out"
        value={format.number(leftOut)}
        tone={leftOut ? 'danger' : undefined}
      />
    </Grid>
  );
}
