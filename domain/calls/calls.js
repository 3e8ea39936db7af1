import { millis } from '../dates/dates.js';
import { lineValue, sumMoney } from '../values/money.js';

// The price in force at an instant; the earliest one for anything older than them all.
export function priceAt({ prices }, instant) {
  const at = millis(instant);
  return prices.reduce((found, entry) =>
    millis(entry.from) <= at ? entry : found,
  ).price;
}

// A call's order lines with their unit price and value, and their total.
export function priceOrders({ orders, time }, productsById) {
  const priced = orders.map(line => {
    const unitPrice = priceAt(productsById[line.productId], time);
    const value = lineValue(line.qty, unitPrice);
    return Object.assign({}, line, { unitPrice, value });
  });
  return {
    orders: priced,
    orderValue: sumMoney(priced.map(line => line.value)),
  };
}

// The snapshot of its outlet and area that a call stores.
export const outletAtCall = (outlet, area) => ({
  outletType: outlet.type,
  outletName: outlet.name,
  routeAreaId: area.id,
  territoryId: outlet.territoryId,
  speciality: outlet.speciality ?? null,
  visitClass: outlet.visitClass ?? null,
  category: area.category,
  distanceKm: area.distanceKm,
});
