import StatTile from '../../../Content/StatTile';
import { Grid } from '../../../Control/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { progressTone } from '../../../Themes/theme';
import { blankText, briefFormat } from '../words';

export default function Headline({ report: { headline, columns, totals } }) {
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
            tone={
              column.progress && value !== null
                ? progressTone(value)
                : undefined
            }
          />
        );
      })}
    </Grid>
  );
}
