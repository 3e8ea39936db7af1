import DataTable from '../../../Content/DataTable';
import Card from '../../../Control/Display/Card';
import Text from '../../../Control/Display/Text';
import { Grid, Stack } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import { joined } from '../../Territory/words';
import { FIGURES, linkFrom, partOf } from '../figures';
import Figure from './Figure';
import Part from './Part';

const COUNTS = {
  listed: 'Listed',
  unseen: 'Not visited',
  short: 'Short of norm',
  complete: 'At norm',
  required: 'Visits required',
  visits: 'Visits made',
};

export function Classes({ review }) {
  const format = useFormat();
  return (
    <Part title="Coverage by class" link={linkFrom(review, 'visit-frequency')}>
      <DataTable
        label="Coverage by class"
        rows={review.classes}
        columns={[
          { key: 'class', label: 'Class' },
          ...Object.entries(COUNTS).map(([key, label]) => ({
            key,
            label,
            numeric: true,
            format: format.number,
          })),
          ...['coveragePct', 'attainmentPct'].map(key => ({
            key,
            label: FIGURES[key].label,
            numeric: true,
            width: 104,
            render: figures => <Figure name={key} {...{ figures, review }} />,
          })),
        ]}
      />
    </Part>
  );
}

export function MissedDoctors({ review }) {
  const format = useFormat();
  const wide = useWide();
  const { missedDoctors, subject, gonePct } = review;
  const { rows, count } = missedDoctors;
  return (
    <Part
      title={`Class A doctors ${gonePct < 100 ? 'not yet seen' : 'missed'}`}
      note={partOf(missedDoctors, format)}
      link={linkFrom(review, 'visit-frequency', {
        by: 'doctor',
        visitClass: 'A',
        standing: 'unseen',
      })}
    >
      <Card>
        {count ? (
          <Grid columns={wide ? 4 : 2} gap="sm">
            {rows.map(({ doctorId, doctor, speciality, area, territory }) => (
              <Stack key={doctorId} gap={0}>
                <Text variant="label">{doctor}</Text>
                <Text variant="caption">
                  {joined([speciality, subject.isRep ? area : territory])}
                </Text>
              </Stack>
            ))}
          </Grid>
        ) : (
          <Text tone="muted">None.</Text>
        )}
      </Card>
    </Part>
  );
}
