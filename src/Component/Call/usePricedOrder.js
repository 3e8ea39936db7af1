import { useWatch } from 'react-hook-form';
import { clockTime, readableLines } from '../../../domain/calls/callEntry';
import { priceOrders } from '../../../domain/calls/calls';
import { instantAt, millis } from '../../../domain/dates/dates';
import { useById, useSettings } from '../../Hooks/useRecords';

const END_OF_MINUTE_MS = 59_999;

// The form's order as {orders, orderValue}, at the prices of the call's `time`.
export default function usePricedOrder(date) {
  const [orders, typed] = useWatch({ name: ['orders', 'time'] });
  const products = useById('products');
  const { timeZone } = useSettings();
  const minute = clockTime.safeParse(typed).data ?? '23:59';
  const time = millis(instantAt(date, minute, timeZone)) + END_OF_MINUTE_MS;
  return {
    time,
    ...priceOrders({ orders: readableLines(orders), time }, products),
  };
}
