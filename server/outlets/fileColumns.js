// An outlet's optional fields as a file holds them, for uploads and for the export.
import { daysText, hoursText } from '../../domain/outlets/sittings.js';
import { productLabel } from '../../domain/values/labels.js';
import { identifier, sql } from '../db/sql.js';

export const ID_LABEL = 'CRM id';

export const DETAIL_LABELS = {
  hospital: 'Hospital',
  address: 'Address',
  qualification: 'Qualification',
  registrationNo: 'Registration no',
  email: 'E-mail',
  birthday: 'Birthday',
  visitDays: 'Visit days',
  visitHours: 'Visit hours',
  visitsPerMonth: 'Visits per month',
  focusProductIds: 'Focus products',
  otherAreaIds: 'Other areas',
  chemistIds: 'Usual chemists',
  otherTerritoryIds: 'Other territories',
};
export const DETAIL_COLUMNS = Object.entries(DETAIL_LABELS).map(
  ([key, label]) => ({ key, label }),
);

const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

// Gives `outlet => {key: cell}`. `named` has every area, chemist and territory that an outlet may refer to.
export function cellWriter(products, named) {
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const listed = (ids, nameOf = id => names.get(id)) =>
    ids?.map(nameOf).filter(Boolean).join('; ') || null;
  return outlet => ({
    hospital: outlet.hospital,
    address: outlet.address,
    qualification: outlet.qualification,
    registrationNo: outlet.registrationNo,
    email: outlet.email,
    birthday:
      outlet.birthday &&
      DAY_AND_MONTH.format(Date.parse(`2000-${outlet.birthday}`)),
    visitDays: daysText(outlet.visitDays) || null,
    visitHours: hoursText(outlet.visitHours) || null,
    visitsPerMonth: outlet.visitsPerMonth,
    focusProductIds: listed(outlet.focusProductIds, id =>
      productLabel(products, id),
    ),
    otherAreaIds: listed(outlet.otherAreaIds),
    chemistIds: listed(outlet.chemistIds),
    otherTerritoryIds: listed(outlet.otherTerritoryIds),
  });
}

export const loadProducts = tx =>
  tx.rows(sql`select id, name, code, pack_size from products`);

// The same for these outlets, reading what they refer to.
export async function detailCells(tx, outlets) {
  const read = (table, key) =>
    tx.rows(
      sql`select id, name from ${identifier(table)}
        where id = any (${[...new Set(outlets.flatMap(outlet => outlet[key] ?? []))]})`,
    );
  const [products, ...named] = await Promise.all([
    loadProducts(tx),
    read('route_areas', 'otherAreaIds'),
    read('outlets', 'chemistIds'),
    read('territories', 'otherTerritoryIds'),
  ]);
  return cellWriter(products, named.flat());
}
