import DataTable from '../../../Content/DataTable';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useOpenLink } from '../../Reports/useOpenLink';
import { FIGURES, linkFrom } from '../figures';
import Figure from './Figure';
import Part from './Part';

const ROWS = Object.entries(FIGURES).map(([name, figure]) => ({
  name,
  ...figure,
}));

// The month against its norms, the team and the months before, the latest first.
export default function Comparison({ review }) {
  const format = useFormat();
  const open = useOpenLink();
  const { month, figures, peers, months } = review;
  const column = (key, label, valueOf) => ({
    key,
    label,
    numeric: true,
    width: 110,
    render: row => format[row.writer](valueOf(row)),
  });
  const columns = [
    { key: 'label', label: 'Figure', width: 136 },
    {
      ...column(month, format.shortMonth(month)),
      render: ({ name }) => <Figure bold {...{ name, figures, review }} />,
    },
    column('norm', 'Norm', row => row.norm?.(review)),
    peers && column('peers', peers.label, row => peers.figures[row.name]),
    ...months.map(past =>
      column(past.month, format.shortMonth(past.month), row => past[row.name]),
    ),
  ];
  return (
    <Part
      swipes
      title="The month compared"
      note={
        review.subject.isRep &&
        peers &&
        `Team is the average of ${format.count(peers.reps, 'rep')}`
      }
      link={linkFrom(review, 'rep-scorecard')}
    >
      <DataTable
        keepGrid
        label="The month compared"
        rows={ROWS}
        columns={columns
          .filter(Boolean)
          .map(shown => ({ ...shown, sortable: false }))}
        onRowPress={row => open(linkFrom(review, row.report))}
      />
    </Part>
  );
}
