import StatTile from '../../../Content/StatTile';
import { Grid } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useOpenLink } from '../../Reports/useOpenLink';
import { FIGURES, linkFrom, toneOf } from '../figures';

export default function Tiles({ review }) {
  const format = useFormat();
  const open = useOpenLink();
  const { count, number, wholeMoney } = format;
  const { figures } = review;
  const target = figures.targetValue
    ? `a target of ${wholeMoney(figures.targetValue)}`
    : 'no target set';
  const details = {
    callAverage: `${count(figures.doctorCalls, 'doctor call')} in ${count(figures.fieldDays, 'field day')}`,
    coveragePct: `${number(figures.listed - figures.unseen)} of ${count(figures.listed, 'doctor')} met`,
    attainmentPct: `${number(figures.attained)} of ${count(figures.required, 'required visit')} made`,
    achievementPct:
      figures.achievedValue === null
        ? `No sales entered, with ${target}`
        : `${wholeMoney(figures.achievedValue)} sold, with ${target}`,
  };
  return (
    <Grid min={150}>
      {Object.entries(details).map(([key, detail]) => {
        const { label, writer, report } = FIGURES[key];
        return (
          <StatTile
            key={key}
            {...{ label, detail }}
            value={format[writer](figures[key])}
            tone={toneOf(key, figures[key], review)}
            onPress={() => open(linkFrom(review, report))}
          />
        );
      })}
    </Grid>
  );
}
