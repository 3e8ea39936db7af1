// What a rep may do with a call, and what its form offers from earlier visits, which come newest first.
import unionBy from 'lodash/unionBy.js';
import * as z from 'zod';
import { hasQuantity } from './audit.js';
import { callLock } from '../days/days.js';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';

const VISITS_FOR_HABITS = 6;

// Why a call on `date` cannot be added, or `call` changed, in words; null when it can.
// One that the server refused stays editable until its day is closed.
export const changeLock = (date, { call, dcr }, today) =>
  call?.syncState === 'error' && dcr?.state !== 'closed'
    ? null
    : callLock(date, dcr, today);

export const notMetReasons = outletType => [
  'Not available',
  'Too busy',
  'Closed',
  outletType === 'doctor' ? 'On leave' : 'Owner away',
];

export const lastDetailing = visits =>
  visits.find(call => call.productsDetailed.length || call.samples.length);
export const lastOrder = visits => visits.find(call => call.orders.length);
// The last objective carries over calls on which nobody was met.
export const openObjective = visits =>
  visits.find(call => call.nextObjective || call.outcome === 'met')
    ?.nextObjective;

// The outlet's focus products first, then its usual ones, then new ones. Otherwise `products` keep their order.
export function rankProducts(products, visits, focusIds) {
  const uses = new Map();
  for (const call of visits.slice(0, VISITS_FOR_HABITS)) {
    const lines = [...call.samples, ...call.orders];
    const ids = [...call.productsDetailed, ...lines.map(l => l.productId)];
    // Among equals, the order of the latest visit decides.
    for (const id of new Set(ids))
      uses.set(id, (uses.get(id) ?? -uses.size / 1e4) + 1);
  }
  focusIds?.forEach((id, index) =>
    uses.set(id, VISITS_FOR_HABITS + focusIds.length - index),
  );
  const weight = product => uses.get(product.id) ?? (product.isNew ? 0.5 : 0);
  return [...products].sort((a, b) => weight(b) - weight(a));
}

const QUANTITY = field.typedWhole('Quantity', 0, LIMITS.callQty);

// A quantity in the call's form is a number, or the text that was typed and is not one.
export const readQuantity = text =>
  text.trim() ? (QUANTITY.safeParse(text).data ?? text) : 0;
export const isQuantity = qty => typeof qty === 'number';
export const readableLines = lines =>
  lines.filter(line => isQuantity(line.qty));

// `lines` with one product's quantity set. Zero removes its line.
export function withQty(lines, productId, qty) {
  if (!qty) return lines.filter(line => line.productId !== productId);
  return lines.some(line => line.productId === productId)
    ? lines.map(line =>
        line.productId === productId ? { ...line, qty } : line,
      )
    : [...lines, { productId, qty }];
}

// Product ids, or lines of products, followed by those of `more` whose product is not among them.
export const withCopied = (lines, more) =>
  unionBy(lines, more, line => line.productId ?? line);

export function withViewing(views, assetId, seconds) {
  return views.some(view => view.assetId === assetId)
    ? views.map(view =>
        view.assetId === assetId
          ? { assetId, seconds: view.seconds + seconds }
          : view,
      )
    : [...views, { assetId, seconds }];
}

export const clockTime = z
  .string('Time is required')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter the time of the call');

export const linesForm = z.array(z.looseObject({ qty: QUANTITY }));

const auditForm = z.object({
  doctorId: field.id('Doctor'),
  ownProductId: field.id('Our product'),
  ownQty: QUANTITY,
  competitors: z
    .array(
      z
        .object({
          name: field.text('Competitor', LIMITS.nameLength),
          qty: QUANTITY,
        })
        .refine(rival => rival.name || !rival.qty, {
          path: ['name'],
          error: 'Name this competitor',
        }),
    )
    .overwrite(rivals => rivals.filter(rival => rival.name || rival.qty)),
});

// The audits of a form. One with no quantity is dropped, and so is a competitor row that was left blank.
export const auditsForm = z
  .array(
    z.preprocess(
      audit => (hasQuantity(audit) ? audit : null),
      auditForm.nullable(),
    ),
  )
  .superRefine((audits, context) => {
    const keys = audits.map(
      audit => audit && audit.doctorId + audit.ownProductId,
    );
    keys.forEach((key, index) => {
      if (key && keys.indexOf(key) < index)
        context.addIssue({
          code: 'custom',
          path: [index, 'ownProductId'],
          message: 'This doctor and product are already in the audit',
        });
    });
  })
  .overwrite(audits => audits.filter(Boolean));
