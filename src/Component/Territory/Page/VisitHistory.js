import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { auditsOf } from '../../../../domain/calls/audit.js';
import { productLabel } from '../../../../domain/values/labels.js';
import Facts from '../../../Content/Facts';
import { SYNC_PILLS } from '../../../Content/RequestState';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import Empty from '../../../Control/Display/Empty';
import Icon from '../../../Control/Display/Icon';
import { Grid } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useUser } from '../../../Hooks/useRecords.js';
import { joined } from '../words';

const AT_A_TIME = 30;

// Gives the first of `calls`, and a button for more.
function useFirstFew(calls) {
  const [count, setCount] = useState(AT_A_TIME);
  const more = calls.length > count && (
    <Button
      variant="secondary"
      title="Show earlier ones"
      onPress={() => setCount(count * 2)}
    />
  );
  return [calls.slice(0, count), more];
}

// Of another rep's or team's call, there is only the summary kept with the outlet.
function useOpener() {
  const navigation = useNavigation();
  return call =>
    call.recalled
      ? undefined
      : () => navigation.navigate('CallDetail', { callId: call.id });
}

function useByline() {
  const { id } = useUser();
  return call => call.repId !== id && call.repName && `By ${call.repName}`;
}

export function VisitHistory({ visits, products }) {
  const format = useFormat();
  const openerOf = useOpener();
  const bylineOf = useByline();
  const [shown, more] = useFirstFew(visits);
  if (!visits.length) {
    return (
      <Empty
        icon="history"
        title="No visits yet"
        message="Each call on this outlet will be listed here."
      />
    );
  }
  const rows = shown.map(call => {
    const met = call.outcome === 'met';
    const detailed = call.productsDetailed
      .map(id => productLabel(products, id))
      .join(', ');
    return (
      <ListRow
        key={call.id}
        icon={met ? 'account-check-outline' : 'account-clock-outline'}
        tone={met ? 'success' : 'warning'}
        title={format.instant(call.time)}
        detail={joined([
          met ? detailed || 'Met' : `Not met: ${call.reason}`,
          bylineOf(call),
        ])}
        pills={[
          call.samples.length > 0 && {
            label: format.count(sumBy(call.samples, 'qty'), 'sample'),
          },
          call.orders.length > 0 && {
            label: `Order ${format.money(call.orderValue)}`,
            tone: 'success',
          },
          auditsOf(call.rcpa).length > 0 && { label: 'Audit', tone: 'info' },
          SYNC_PILLS[call.syncState],
        ]}
        onPress={openerOf(call)}
      >
        {call.notes ? <Text lines={3}>{call.notes}</Text> : null}
      </ListRow>
    );
  });
  return (
    <>
      {rows}
      {more}
    </>
  );
}

export function OrderCard({ title, call, products }) {
  const format = useFormat();
  const open = useOpener()(call);
  const byline = useByline()(call);
  const date = format.date(call.date);
  return (
    <Card
      title={title ?? date}
      subtitle={joined([title && date, byline])}
      action={open && <Icon name="chevron-right" size={20} />}
      onPress={open}
    >
      <Facts
        rows={[
          ...call.orders.map(line => ({
            label: `${productLabel(products, line.productId)} × ${format.number(line.qty)}`,
            value: format.exactMoney(line.value),
          })),
          {
            label: 'Total',
            value: format.exactMoney(call.orderValue),
            bold: true,
          },
        ]}
      />
    </Card>
  );
}

export function OrderHistory({ orders, products }) {
  const [shown, more] = useFirstFew(orders);
  if (!orders.length) {
    return (
      <Empty
        icon="cart-outline"
        title="No orders yet"
        message="Orders booked on calls will be listed here."
      />
    );
  }
  return (
    <>
      <Grid min={420}>
        {shown.map(call => (
          <OrderCard key={call.id} call={call} products={products} />
        ))}
      </Grid>
      {more}
    </>
  );
}
