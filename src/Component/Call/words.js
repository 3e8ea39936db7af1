// A call's contents as short texts. `products` are by id, and `format` is useFormat's.
import { auditsOf } from '../../../domain/calls/audit.js';
import { productLabel } from '../../../domain/values/labels.js';
import { joined, kindOf } from '../Territory/words';

export const outletDetail = (outlet, areaName) =>
  joined([
    kindOf(outlet),
    outlet.visitClass && `Class ${outlet.visitClass}`,
    areaName,
  ]);

export function visitSummary(call, products, format) {
  if (call.outcome !== 'met') return `Not met: ${call.reason}`;
  const name = id => productLabel(products, id);
  const listed = lines =>
    lines.map(line => `${name(line.productId)} × ${line.qty}`).join(', ');
  const audited = ({ doctorName, ownProductId, ownQty, competitors }) =>
    `Audit${doctorName ? ` of ${doctorName}` : ''}: ` +
    [{ name: name(ownProductId), qty: ownQty }, ...competitors]
      .map(brand => `${brand.name} × ${brand.qty}`)
      .join(', ');
  return (
    [
      call.productsDetailed.map(name).join(', '),
      call.samples.length && `Samples: ${listed(call.samples)}`,
      call.orders.length &&
        `Order ${format.money(call.orderValue)}: ${listed(call.orders)}`,
      ...auditsOf(call.rcpa).map(audited),
    ]
      .filter(Boolean)
      .join('\n') || 'Met'
  );
}

export function orderText(order, products, format) {
  const { outletName, date, stockistName, orders, orderValue } = order;
  const lines = orders.map(({ productId, qty, unitPrice, value }) => {
    // The supplier needs the pack even where there is only one.
    const { name, packSize } = products[productId];
    return `${name}${packSize ? ` (${packSize})` : ''}: ${format.number(qty)} × ${format.money(unitPrice)} = ${format.money(value)}`;
  });
  return [
    `Order from ${outletName}`,
    format.date(date),
    ...(stockistName ? [`Supplier: ${stockistName}`] : []),
    '',
    ...lines,
    '',
    `Total: ${format.money(orderValue)}`,
  ].join('\n');
}
