import DataTable from '../../../Content/DataTable';
import Text from '../../../Control/Display/Text';
import { reportLink, useOpenLink } from '../../Reports/useOpenLink';
import { FIGURES, linkFrom } from '../figures';
import Figure from './Figure';
import Part from './Part';

const WIDTHS = {
  fieldDays: 72,
  callAverage: 84,
  coveragePct: 92,
  attainmentPct: 104,
  orderValue: 108,
  achievementPct: 116,
  expenses: 100,
  onTimePct: 92,
};

// Those who report to the team's manager. Each opens their own review, and a vacancy its targets.
export default function Members({ review }) {
  const open = useOpenLink();
  const { members, month, from, to } = review;
  return (
    <Part
      title="The team"
      link={linkFrom(review, 'rep-scorecard', { by: 'hierarchy' })}
    >
      <DataTable
        label="The team"
        rows={members}
        columns={[
          { key: 'name', label: 'Name' },
          ...Object.entries(WIDTHS).map(([key, width]) => ({
            key,
            width,
            label: FIGURES[key].label,
            numeric: true,
            render: figures => <Figure name={key} {...{ figures, review }} />,
          })),
          {
            key: 'exceptions',
            label: 'To look at',
            numeric: true,
            width: 72,
            render: ({ exceptions }) =>
              exceptions && (
                <Text bold tone="warning">
                  {exceptions}
                </Text>
              ),
          },
        ]}
        onRowPress={({ filters }) =>
          open(
            filters.vacantId
              ? reportLink('target-achievement', { from, to, ...filters })
              : { screen: 'Review', params: { month, ...filters } },
          )
        }
      />
    </Part>
  );
}
