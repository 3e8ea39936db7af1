import { repricingKey } from '../../Redux/draftSelectors.js';

// The server prices an order as of the call's time, and a phone without signal may not have had that price.
// Gives a notice, by its key, for each pulled call whose unit prices are not those that the rep saw.
export function repricings({ calls: held = {} }, { calls: pulled = {} }) {
  const notices = {};
  for (const [callId, call] of Object.entries(pulled)) {
    const seen = held[callId];
    if (!call || call.deleted || seen?.rev !== call.rev) continue;
    const lines = call.orders.flatMap(({ productId, unitPrice: now }) => {
      const was =
        seen.orders?.find(line => line.productId === productId)?.unitPrice ??
        now;
      return was === now ? [] : { productId, was, now };
    });
    if (!lines.length) continue;
    const { outletName, date, orderValue: now } = call;
    notices[repricingKey(callId)] = {
      callId,
      outletName,
      date,
      was: seen.orderValue,
      now,
      lines,
    };
  }
  return notices;
}
