// What a rep may do with a call, and what its form offers from earlier visits, which come newest first.
import * as z from 'zod';
import { callLock } from './days.js';
import * as field from './fields.js';
import { LIMITS } from './limits.js';

const VISITS_FOR_HABITS = 6;

// Why a call on `date` cannot be added, or `call` changed, in words; null when it can.
// One that the server refused stays open to mending until its day is closed.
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
// An objective waits through calls on which nobody was met.
export const openObjective = visits =>
  visits.find(call => call.nextObjective || call.outcome === 'met')
    ?.nextObjective;

// The outlet's usual products first, then new ones. Otherwise `products` keep their order.
export function rankProducts(products, visits) {
  const uses = new Map();
  for (const call of visits.slice(0, VISITS_FOR_HABITS)) {
    const lines = [...call.samples, ...call.orders];
    const ids = [...call.productsDetailed, ...lines.map(l => l.productId)];
    // Among equals, the order of the latest visit decides.
    for (const id of new Set(ids))
      uses.set(id, (uses.get(id) ?? -uses.size / 1e4) + 1);
  }
  const weight = product => uses.get(product.id) ?? (product.isNew ? 0.5 : 0);
  return [...products].sort((a, b) => weight(b) - weight(a));
}

// `lines` with one product's quantity set. Zero removes its line.
export function withQty(lines, productId, qty) {
  if (!qty) return lines.filter(line => line.productId !== productId);
  return lines.some(line => line.productId === productId)
    ? lines.map(line =>
        line.productId === productId ? { productId, qty } : line,
      )
    : [...lines, { productId, qty }];
}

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

// The audits of a form. A competitor row that was left blank is dropped.
export const auditsForm = z
  .array(
    z.object({
      doctorId: field.id('Doctor'),
      ownProductId: field.id('Our product'),
      ownQty: z.number(),
      competitors: z
        .array(
          z
            .object({
              name: field.text('Competitor', LIMITS.nameLength),
              qty: z.number(),
            })
            .refine(rival => rival.name || !rival.qty, {
              path: ['name'],
              error: 'Name this competitor',
            }),
        )
        .overwrite(rivals => rivals.filter(rival => rival.name || rival.qty)),
    }),
  )
  .superRefine((audits, context) => {
    const keys = audits.map(audit => audit.doctorId + audit.ownProductId);
    keys.forEach((key, index) => {
      if (keys.indexOf(key) < index)
        context.addIssue({
          code: 'custom',
          path: [index, 'ownProductId'],
          message: 'This doctor and product are already in the audit',
        });
    });
  });
