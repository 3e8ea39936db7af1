import StatTile from '../../../Content/StatTile';
import { Grid } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { describeDue, describeGone } from '../../Targets/pace';
import { blankText, briefFormat, goalTone } from '../words';

// Such as "255 of 1,444", unless another tile shows it.
function workingOf({ type, terms }, { headline, totals }, { number }) {
  if (!terms || headline.includes(terms[0])) return undefined;
  const [part, whole] = terms.map(key => totals[key]);
  return whole && part !== undefined
    ? `${number(part)} ${type === 'percent' ? 'of' : '÷'} ${number(whole)}`
    : undefined;
}

// What the figure is to be judged against.
function yardstickOf({ key, paced }, { gonePct, callNorm, from, to, totals }) {
  if (key === 'callAverage') return callNorm > 0 && `The norm is ${callNorm}`;
  if (paced && 'duePct' in totals)
    return totals.duePct < 100 && describeDue(totals.duePct, { from, to });
  return paced && gonePct < 100 && describeGone(gonePct, { from, to });
}

export default function Headline({ report }) {
  const { headline, columns, totals, gonePct } = report;
  const format = useFormat();
  return (
    <Grid min={150}>
      {headline.map(key => {
        const column = columns.find(other => other.key === key);
        const value = totals[key];
        const blank = blankText(column, totals);
        return (
          <StatTile
            key={key}
            label={column.label}
            value={blank ?? briefFormat(column, format)(value)}
            detail={workingOf(column, report, format)}
            tone={
              column.progress && !blank
                ? goalTone(value, column.paced, totals.duePct ?? gonePct)
                : undefined
            }
            note={value !== null && !blank && yardstickOf(column, report)}
          />
        );
      })}
    </Grid>
  );
}
