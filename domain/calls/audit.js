// Prescription audits at chemists. A stored line pairs one own product with one competitor.
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { monthOf } from '../dates/dates.js';
import { percent } from '../values/money.js';

const pairOf = line => `${line.doctorId} ${line.ownProductId}`;

// Foo and foo are one competitor.
export const competitorKey = name => name.trim().toLowerCase();

// An audit with no quantity is not stored, and one that was stored never counts.
export const hasQuantity = ({ ownQty, competitors }) =>
  Boolean(ownQty) || competitors.some(rival => rival.qty);

export function withoutEmptyAudits(rcpa) {
  const kept = new Set(
    rcpa.filter(line => line.ownQty || line.competitorQty).map(pairOf),
  );
  return rcpa.filter(line => kept.has(pairOf(line)));
}

const competitorsOf = lines =>
  Object.values(
    // An object lists all-digit keys first, which would change the order.
    groupBy(lines, line => `_${competitorKey(line.competitorName)}`),
  ).map(same => ({
    name: same[0].competitorName,
    qty: sumBy(same, 'competitorQty'),
  }));

// One call's lines as audits: {doctorId, doctorName, ownProductId, ownQty, competitors: [{name, qty}]}.
// The own quantity counts once, however many lines repeat it.
export const auditsOf = (rcpa = []) =>
  Object.values(groupBy(withoutEmptyAudits(rcpa), pairOf)).map(lines => ({
    doctorId: lines[0].doctorId,
    doctorName: lines[0].doctorName,
    ownProductId: lines[0].ownProductId,
    ownQty: Math.max(...lines.map(line => line.ownQty)),
    competitors: competitorsOf(lines.filter(line => line.competitorName)),
  }));

export const auditLines = audits =>
  audits.flatMap(({ doctorId, ownProductId, ownQty, competitors }) =>
    (competitors.length ? competitors : [{ name: '', qty: 0 }]).map(rival => ({
      doctorId,
      ownProductId,
      ownQty,
      competitorName: rival.name,
      competitorQty: rival.qty,
    })),
  );

// The audits that count among some calls: the latest per chemist, doctor, product and month.
// Each also has its `callId`, `outletId` and `date`.
export function countedAudits(calls) {
  const latest = new Map();
  for (const { id: callId, outletId, date, time, rcpa } of calls) {
    for (const audit of rcpa?.length ? auditsOf(rcpa) : []) {
      const key = `${outletId} ${audit.doctorId} ${audit.ownProductId} ${monthOf(date)}`;
      if (!latest.has(key) || latest.get(key).time < time)
        latest.set(key, { ...audit, callId, outletId, date, time });
    }
  }
  return [...latest.values()];
}

// own / (own + all competitors), summed before it is divided.
export function auditShare(audits) {
  const ownQty = sumBy(audits, 'ownQty');
  const competitorQty = sumBy(audits, audit => sumBy(audit.competitors, 'qty'));
  return {
    ownQty,
    competitorQty,
    sharePct: percent(ownQty, ownQty + competitorQty),
  };
}
