import groupBy from 'lodash/groupBy.js';
import intersectionBy from 'lodash/intersectionBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { countedSales, totalOf } from '../../../../domain/sales/sales.js';
import { SYNC_PILLS } from '../../../Content/RequestState';
import Section from '../../../Content/Section';
import ListRow from '../../../Control/List/ListRow';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import usePartiesLabel from '../usePartiesLabel';

// A row for each seller and buyer that the rep entered, and one for all that the office uploaded.
// Their figures are those of the `accepted` sales.
export default function Entries({ sales, accepted, onOpen }) {
  const format = useFormat();
  const partiesLabel = usePartiesLabel();
  const { rep: own = [], upload } = groupBy(sales, 'source');
  const countedIds = new Set(countedSales(accepted).map(sale => sale.id));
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
        const { id, fromOutletId, toOutletId } = lines[0];
        const refused = lines.find(sale => sale.syncState === 'error');
        const acceptedLines = intersectionBy(accepted, lines, 'id');
        const replaced = acceptedLines.filter(sale => !countedIds.has(sale.id));
        return (
          <ListRow
            key={id}
            icon="warehouse"
            title={partiesLabel(lines[0])}
            {...summary(acceptedLines)}
            pills={[
              lines.some(sale => sale.syncState === 'pending') &&
                SYNC_PILLS.pending,
              refused && SYNC_PILLS.error,
              replaced.length > 0 && {
                label: `${replaced.length} replaced by upload`,
                tone: 'warning',
              },
            ]}
            onPress={
              onOpen
                ? () =>
                    onOpen({
                      fromOutletId: fromOutletId ?? undefined,
                      toOutletId: toOutletId ?? undefined,
                    })
                : undefined
            }
          >
            {refused && (
              <Text variant="detail" tone="danger">
                Not counted: {refused.syncMessage}
              </Text>
            )}
          </ListRow>
        );
      })}
    </Section>
  );
}
