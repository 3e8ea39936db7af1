// What products and outlets are called in lists, tables, charts and files: their name, and where
// another has the same name, what tells them apart.
import groupBy from 'lodash/groupBy.js';
import truncate from 'lodash/truncate.js';
import uniqBy from 'lodash/uniqBy.js';
import { OUTLET_TYPE_LABELS } from '../outlets/outlets.js';

// A Map from id to label. `detailsOf(item)` lists what may tell namesakes apart, the most useful first.
// Items that differ in `shownOf(item)` are no namesakes.
function labelsOf(items, detailsOf, shownOf = () => '') {
  const labels = new Map(items.map(({ id, name }) => [id, name]));

  function tellApart(alike, place, details) {
    if (alike.length === 1 || place === detailsOf(alike[0]).length) {
      for (const { id, name } of details.length ? alike : [])
        labels.set(id, `${name} (${details.join(', ')})`);
      return;
    }
    const groups = Object.entries(
      groupBy(alike, item => detailsOf(item)[place] || ''),
    );
    for (const [detail, group] of groups) {
      const tells = detail && groups.length > 1;
      tellApart(group, place + 1, tells ? [...details, detail] : details);
    }
  }

  const byName = groupBy(
    items,
    item => `${item.name.toLowerCase()}\n${shownOf(item)}`,
  );
  Object.values(byName).forEach(namesakes => tellApart(namesakes, 0, []));
  return labels;
}

const kindOf = outlet => outlet.speciality ?? OUTLET_TYPE_LABELS[outlet.type];

// The end of its id is the same on every screen, also where the phone and code are not known.
const markOf = ({ id, outletId = id, phone, code }) =>
  [phone || code, `#${String(outletId).slice(-4)}`].filter(Boolean).join(', ');

const brief = text =>
  text &&
  truncate(text.replace(/\s+/g, ' '), {
    length: 36,
    separator: /,? /,
    omission: '…',
  });

// What tells apart namesakes of one area and kind.
const particularsOf = outlet => [
  brief(outlet.hospital || outlet.address),
  brief(outlet.address),
  markOf(outlet),
];

// `outlets` have an id, a name, and any of areaName, type, speciality, territoryName, hospital, address,
// phone and code. Where the id is not the outlet's own, that is their `outletId`.
export const outletLabels = outlets =>
  labelsOf(outlets, outlet => [
    outlet.areaName,
    kindOf(outlet),
    outlet.territoryName,
    ...particularsOf(outlet),
  ]);

// The same for a list that shows each outlet's area and kind anyway: only those alike in both get more.
export const listedLabels = outlets =>
  labelsOf(
    outlets,
    particularsOf,
    outlet => `${outlet.routeAreaId ?? outlet.areaName} ${kindOf(outlet)}`,
  );

export const OUTLET_COLUMNS = ['outlet', 'doctor', 'seller'];

// The outlets that a report's rows name in the column `key`, each with its row as its id.
export const outletsInRows = (rows, key) =>
  rows.map(row => ({
    id: row,
    outletId: row[`${key}Id`],
    name: row[key] ?? '',
    areaName: row.area,
    speciality: row.listedAs ?? row.speciality,
    ...row[`${key}Place`],
  }));

// `call` → its outlet's label among those of `calls`, under the name that it had then.
export function callLabeller(calls, areasById = {}, outletsById = {}) {
  const keyOf = call => `${call.outletId} ${call.outletName}`;
  const labels = outletLabels(
    uniqBy(calls, keyOf).map(call => ({
      id: keyOf(call),
      outletId: call.outletId,
      name: call.outletName ?? '',
      areaName: call.areaName ?? areasById[call.routeAreaId]?.name,
      type: call.outletType,
      speciality: call.speciality,
      hospital: outletsById[call.outletId]?.hospital,
      address: outletsById[call.outletId]?.address,
    })),
  );
  return call => labels.get(keyOf(call));
}

const catalogues = new WeakMap();

// `products` is the catalogue, as a list or by id.
export function productLabel(products, id) {
  if (!catalogues.has(products)) {
    catalogues.set(
      products,
      labelsOf(Object.values(products), product => [
        product.packSize,
        product.code,
      ]),
    );
  }
  return catalogues.get(products).get(id) ?? 'Unknown product';
}
