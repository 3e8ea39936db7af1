// The tables that phones pull or push, by the names and fields that they have in the API.
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import snakeCase from 'lodash/snakeCase.js';
import { mapKinds } from '../../domain/records/index.js';
import { describeTable } from './table.js';

export const SERVED_TERRITORIES = `case when type in ('stockist', 'superStockist') then served_territories(id) end`;

// Fields of pushed records that are read with an SQL expression and never written by a push.
const DERIVED = {
  sales: { replaced: 'replaced' },
  outlets: {
    listedTo: 'listed_to',
    earlierClass: 'earlier_class',
    classFrom: 'class_from',
    earlierVisitsPerMonth: 'earlier_visits_per_month',
    visitsFrom: 'visits_from',
    mergedInto: 'merged_into',
    mergedIds: 'merged_ids',
    otherTerritoryIds: SERVED_TERRITORIES,
    status: `'synced'`,
    updatedAt: 'iso(updated_at)',
  },
  dcrs: { unlockedAt: 'iso(unlocked_at)' },
  unlockRequests: { decidedAt: 'iso(decided_at)' },
  leaves: { approvedTo: 'approved_to' },
};

export const columnsOf = kind => ({
  id: 'uuid',
  ...(kind.ownedByRep && { repId: 'uuid' }),
  ...pickBy(mapValues(kind.fields, 'type')),
  ...kind.serverColumns,
  ...(kind.deletable && { deleted: 'boolean' }),
  ...(kind.hasRevisions && { rev: 'int', editKey: 'text' }),
  digests: 'text[]',
});

// The tables of pushed records follow from their descriptions in domain/records/.
export const RECORD_TABLES = mapKinds(kind =>
  describeTable(snakeCase(kind.entity), columnsOf(kind), {
    derived: DERIVED[kind.entity],
  }),
);
export const {
  calls,
  dayRevisions,
  dayTemplates,
  dcrs,
  expenses,
  leaves,
  outlets,
  sales,
  statements,
  tourPlans,
  unlockRequests,
} = RECORD_TABLES;

export const settings = describeTable('settings', {
  id: 'text',
  companyName: 'text',
  timeZone: 'text',
  currency: 'text',
  weeklyOff: 'int[]',
  yearStartMonth: 'int',
  targetBasis: 'text',
  sampleLimit: 'int',
});

export const holidays = describeTable(
  'holidays',
  { date: 'date', name: 'text', deleted: 'boolean' },
  { key: 'date', derived: { id: 'date::text' } },
);

export const allowances = describeTable(
  'allowances',
  {
    category: 'text',
    from: 'date',
    dailyAmount: 'numeric',
    ratePerKm: 'numeric',
    deleted: 'boolean',
  },
  {
    key: 'category, from_date',
    derived: { id: `category || ':' || from_date` },
  },
);

export const visitNorms = describeTable(
  'visit_norms',
  {
    fromMonth: 'text',
    classA: 'int',
    classB: 'int',
    classC: 'int',
    unclassed: 'int',
    callsPerDay: 'int',
    deleted: 'boolean',
  },
  { key: 'from_month', derived: { id: 'from_month::text' } },
);

export const territories = describeTable('territories', {
  id: 'uuid',
  name: 'text',
  headquarters: 'text',
});

export const routeAreas = describeTable(
  'route_areas',
  {
    id: 'uuid',
    territoryId: 'uuid',
    name: 'text',
    sequence: 'int',
    category: 'text',
    distanceKm: 'numeric',
  },
  { derived: { deleted: 'deleted' } },
);

export const products = describeTable(
  'products',
  {
    id: 'uuid',
    name: 'text',
    code: 'text',
    brand: 'text',
    packSize: 'text',
    price: 'numeric',
    kind: 'text',
    sampleLimit: 'int',
    isNew: 'boolean',
    active: 'boolean',
  },
  { derived: { prices: 'prices' } },
);

export const assets = describeTable(
  'assets',
  {
    id: 'uuid',
    productId: 'uuid',
    kind: 'text',
    name: 'text',
    contentType: 'text',
    size: 'int',
    createdAt: 'timestamptz',
    deleted: 'boolean',
  },
  { derived: { url: `'/assets/' || id` } },
);

export const targets = describeTable(
  'targets',
  {
    repId: 'uuid',
    territoryId: 'uuid',
    month: 'text',
    productId: 'uuid',
    qty: 'int',
    value: 'numeric',
    deleted: 'boolean',
  },
  { key: 'rep_id, month, product_id, territory_id' },
);

export const dispatches = describeTable('dispatches', {
  id: 'uuid',
  repId: 'uuid',
  date: 'date',
  productId: 'uuid',
  reference: 'text',
  qty: 'int',
  deleted: 'boolean',
});
