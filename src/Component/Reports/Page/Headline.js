import StatTile from '../../../Content/StatTile';
import { Grid } from '../../../Control/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { blankText, briefFormat, goalTone } from '../words';

export default function Headline({
  report: { headline, columns, totals, gonePct },
}) {
  const format = useFormat();
  return (
    <Grid min={150}>
      {headline.map(key => {
        const column = columns.find(other => other.key === key);
        const value = totals[key];
        return (
          <StatTile
            key={key}
            label={column.label}
            value={
              blankText(column, totals) ?? briefFormat(column, format)(value)
            }
            tone={column.progress && goalTone(value, column.paced, gonePct)}
            note={
              column.paced &&
              value !== null &&
              gonePct < 100 &&
              `${Math.round(gonePct)}% of the time has gone`
            }
          />
        );
      })}
    </Grid>
  );
}
