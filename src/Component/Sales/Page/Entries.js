import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { totalOf } from '../../../../domain/sales.js';
import { SYNC_PILLS } from '../../../Content/RequestState';
import Section from '../../../Content/Section';
import ListRow from '../../../Control/ListRow';
import Text from '../../../Control/Text';
import { useFormat } from '../../../Hooks/useFormat.js';

// A row for each seller and buyer that the rep entered, and one for all that the office uploaded.
export default function Entries({ sales, counted, onOpen }) {
  const format = useFormat();
  const { rep: own = [], upload } = groupBy(sales, 'source');
  const countedIds = new Set(counted.map(sale => sale.id));
  const sheets = Object.values(
    groupBy(
      sortBy(own, 'fromName', 'toName'),
      sale => `${sale.fromOutletId ?? ''}:${sale.toOutletId ?? ''}`,
    ),
  );
  const summary = lines => ({
    value: format.wholeMoney(totalOf(lines).value),
    detail: `${format.count(uniqBy(lines, 'productId').length, 'product')} · ${format.count(totalOf(lines).qty, 'unit')}`,
  });

  return (
    <Section title="Entries">
      {upload && (
        <ListRow
          icon="office-building-outline"
          title="Uploaded by the office"
          {...summary(upload)}
        />
      )}
      {sheets.map(lines => {
        const { id, fromOutletId, toOutletId, fromName, toName } = lines[0];
        const refused = lines.find(sale => sale.syncState === 'error');
        const replaced = lines.filter(
          sale => sale.syncState !== 'error' && !countedIds.has(sale.id),
        );
        return (
          <ListRow
            key={id}
            icon="warehouse"
            title={[fromName, toName].filter(Boolean).join(' → ')}
            {...summary(lines)}
            pills={[
              lines.some(sale => sale.syncState === 'pending') &&
                SYNC_PILLS.pending,
              refused && SYNC_PILLS.error,
              replaced.length > 0 && {
                label: `${replaced.length} replaced by upload`,
                tone: 'warning',
              },
            ]}
            onPress={() =>
              onOpen({
                fromOutletId: fromOutletId ?? undefined,
                toOutletId: toOutletId ?? undefined,
              })
            }
          >
            {refused && (
              <Text variant="detail" tone="danger">
                {refused.syncMessage}
              </Text>
            )}
          </ListRow>
        );
      })}
    </Section>
  );
}
