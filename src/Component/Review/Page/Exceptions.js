import DataTable from '../../../Content/DataTable';
import Card from '../../../Control/Display/Card';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useOpenLink } from '../../Reports/useOpenLink';
import { joined } from '../../Territory/words';
import { linkFrom, partOf } from '../figures';
import Part from './Part';

const TITLE = 'Things to look at';

export default function Exceptions({ review }) {
  const format = useFormat();
  const open = useOpenLink();
  const { exceptions, subject } = review;
  return (
    <Part
      title={TITLE}
      note={
        exceptions.count > 0 &&
        joined(['They often have an honest reason', partOf(exceptions, format)])
      }
      link={linkFrom(review, 'exceptions')}
    >
      {exceptions.count ? (
        <DataTable
          label={TITLE}
          rows={exceptions.rows}
          columns={[
            { key: 'date', label: 'Date', width: 100, format: format.day },
            !subject.isRep && { key: 'rep', label: 'Rep' },
            {
              key: 'exception',
              label: 'Kind',
              width: 160,
              long: subject.isRep,
            },
            { key: 'detail', label: 'What was seen', width: 340, long: true },
          ].filter(Boolean)}
          onRowPress={({ repId, date }) =>
            open({ screen: 'RepDay', params: { repId, date } })
          }
        />
      ) : (
        <Card>
          <Text tone="muted">Nothing stands out.</Text>
        </Card>
      )}
    </Part>
  );
}
