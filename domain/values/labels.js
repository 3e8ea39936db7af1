// What products and outlets are called in lists, tables, charts and files: their name, and where
// another has the same name, what tells them apart.
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { OUTLET_TYPE_LABELS } from '../outlets/outlets.js';

const isDistinct = texts => new Set(texts).size === texts.length;

// A Map from id to label. `detailsOf(item)` lists what may tell namesakes apart, the most telling first.
function labelsOf(items, detailsOf) {
  const labels = new Map(items.map(({ id, name }) => [id, name]));
  const groups = groupBy(items, item => item.name.toLowerCase());
  for (const namesakes of Object.values(groups)) {
    if (namesakes.length === 1) continue;
    const details = namesakes.map(detailsOf);
    const shown = namesakes.map(() => []);
    for (const place of details[0].keys()) {
      if (isDistinct(shown.map(String))) break;
      if (
        details.every(list => (list[place] || '') === (details[0][place] || ''))
      )
        continue;
      shown.forEach((list, index) => list.push(details[index][place]));
    }
    namesakes.forEach(({ id, name }, index) => {
      const detail = shown[index].filter(Boolean).join(', ');
      if (detail) labels.set(id, `${name} (${detail})`);
    });
  }
  return labels;
}

// `outlets` have an id, a name, and any of areaName, type, speciality, territoryName and code.
export const outletLabels = outlets =>
  labelsOf(outlets, outlet => [
    outlet.areaName,
    outlet.speciality ?? OUTLET_TYPE_LABELS[outlet.type],
    outlet.territoryName,
    outlet.code,
  ]);

// `call` → its outlet's label among those of `calls`, under the name that it had then.
export function callLabeller(calls, areasById = {}) {
  const keyOf = call => `${call.outletId} ${call.outletName}`;
  const labels = outletLabels(
    uniqBy(calls, keyOf).map(call => ({
      id: keyOf(call),
      name: call.outletName ?? '',
      areaName: call.areaName ?? areasById[call.routeAreaId]?.name,
      type: call.outletType,
      speciality: call.speciality,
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
