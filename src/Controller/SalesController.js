import {
  describeFault,
  readNumber,
  typedWhole,
} from '../../domain/values/fields.js';
import { saleId } from '../../domain/records/ids.js';
import { productLabel } from '../../domain/values/labels.js';
import { LIMITS } from '../../domain/values/limits.js';
import { lineValue } from '../../domain/values/money.js';
import saleKind from '../../domain/records/sales.js';
import { saleFault } from '../../domain/sales/saleParties.js';
import { pricesOfMonth } from '../../domain/sales/sales.js';
import { selectById, selectSettings, selectUser } from '../Redux/selectors.js';
import { selectParty } from '../Redux/territorySelectors.js';
import { readClock } from './ClockController.js';
import { saveRecords } from './RecordController.js';

const QTY = typedWhole('Quantity', -LIMITS.bulkQty, LIMITS.bulkQty);
const VALUE = saleKind.fields.value.rule;

// A form's line, {qty, value, returned} as typed: gives {qty, value, valueTyped}, {error}, or null when it is blank.
export function readSaleLine({ qty = '', value = '', returned }, price) {
  if (!qty.trim() && !value.trim()) return null;
  const units = QTY.safeParse(qty);
  if (units.error) return { error: describeFault(units.error) };
  const worth = VALUE.safeParse(
    readNumber(value) ?? lineValue(units.data, price),
  );
  if (worth.error) return { error: describeFault(worth.error) };
  const sign = returned || units.data < 0 ? -1 : 1;
  if (units.data && worth.data < 0 && sign > 0)
    return { error: 'Only returns have a negative value' };
  const signed = figure => (sign < 0 ? 0 - Math.abs(figure) : figure);
  return {
    qty: signed(units.data),
    value: signed(worth.data),
    valueTyped: Boolean(value.trim()),
  };
}

// Saves a month's sales of one seller and buyer. `lines` maps a product's id to what was typed; a blank
// line removes the entry, and products left out stay as they are. Nothing is saved if one is at fault.
export const saveSales = (sheet, lines) => async (dispatch, getState) => {
  const state = getState();
  const [products, sales] = ['products', 'sales'].map(entity =>
    selectById(entity)(state),
  );
  const { kind, month, fromOutletId = null, toOutletId = null } = sheet;
  const [seller, buyer] = [fromOutletId, toOutletId].map(id =>
    selectParty(state, id),
  );
  const repId = selectUser(state).id;
  const priceOf = pricesOfMonth(month, selectSettings(state).timeZone);

  const changes = Object.entries(lines).flatMap(([productId, typed]) => {
    const sale = { kind, month, productId, fromOutletId, toOutletId };
    const id = saleId(repId, sale);
    const line = readSaleLine(typed, priceOf(products[productId]));
    if (!line) return sales[id] ? [{ ...sale, id, deleted: true }] : [];
    const fault =
      (line.error && `${productLabel(products, productId)}: ${line.error}`) ||
      (month > dispatch(readClock()).today &&
        'Sales cannot be entered for a month that has not begun') ||
      (!(kind === 'primary' ? buyer : seller) && 'Choose the stockist') ||
      saleFault(kind, seller, buyer);
    if (fault) throw new Error(fault);
    const named = {
      source: 'rep',
      fromName: seller?.name ?? null,
      toName: buyer?.name ?? null,
    };
    return [{ ...sale, ...line, ...named, id, deleted: false }];
  });
  await dispatch(saveRecords(changes.map(change => ['sales', change])));
};
