// The tables that phones pull or push, by the names and fields that they have in the API.
import { describeTable } from './table.js';

const REVISION = { rev: 'int', digests: 'text[]', editKey: 'text' };
const DECISION = {
  comment: 'text',
  decidedAt: 'timestamptz',
  decidedBy: 'uuid',
};
const OWN = { id: 'uuid', repId: 'uuid' };

export const settings = describeTable('settings', {
  id: 'text',
  companyName: 'text',
  timeZone: 'text',
  currency: 'text',
  weeklyOff: 'int[]',
  yearStartMonth: 'int',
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

export const outlets = describeTable(
  'outlets',
  {
    id: 'uuid',
    type: 'text',
    name: 'text',
    code: 'text',
    routeAreaId: 'uuid',
    territoryId: 'uuid',
    speciality: 'text',
    visitClass: 'text',
    phone: 'text',
    notes: 'text',
    retired: 'boolean',
    retiredReason: 'text',
    listedFrom: 'date',
    createdBy: 'uuid',
    createdAt: 'timestamptz',
    ...REVISION,
  },
  {
    derived: {
      listedTo: 'listed_to',
      earlierClass: 'earlier_class',
      classFrom: 'class_from',
      status: `'synced'`,
      updatedAt: 'iso(updated_at)',
    },
  },
);

export const products = describeTable(
  'products',
  {
    id: 'uuid',
    name: 'text',
    code: 'text',
    packSize: 'text',
    price: 'numeric',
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

export const dcrs = describeTable(
  'dcrs',
  {
    ...OWN,
    date: 'date',
    state: 'text',
    areaIds: 'uuid[]',
    plannedOutletIds: 'uuid[]',
    callCount: 'int',
    unlockCount: 'int',
    late: 'boolean',
    closedAt: 'timestamptz',
    km: 'numeric',
    suggestedKm: 'numeric',
    closedAs: 'text',
    paidAreaIds: 'uuid[]',
    category: 'text',
    remarks: 'text',
    digests: 'text[]',
  },
  { derived: { unlockedAt: 'iso(unlocked_at)' } },
);

export const calls = describeTable('calls', {
  ...OWN,
  dcrId: 'uuid',
  date: 'date',
  time: 'timestamptz',
  recordedAt: 'timestamptz',
  outletId: 'uuid',
  outletType: 'text',
  outletName: 'text',
  routeAreaId: 'uuid',
  territoryId: 'uuid',
  speciality: 'text',
  visitClass: 'text',
  category: 'text',
  distanceKm: 'numeric',
  deviation: 'boolean',
  outcome: 'text',
  reason: 'text',
  jointWithManager: 'boolean',
  notes: 'text',
  nextObjective: 'text',
  stockistId: 'uuid',
  productsDetailed: 'uuid[]',
  samples: 'jsonb',
  orders: 'jsonb',
  rcpa: 'jsonb',
  detailViews: 'jsonb',
  orderValue: 'numeric',
  deleted: 'boolean',
  ...REVISION,
});

export const unlockRequests = describeTable(
  'unlock_requests',
  {
    ...OWN,
    date: 'date',
    reason: 'text',
    state: 'text',
    comment: 'text',
    ...REVISION,
  },
  { derived: { decidedAt: 'iso(decided_at)' } },
);

export const tourPlans = describeTable('tour_plans', {
  ...OWN,
  month: 'text',
  state: 'text',
  days: 'jsonb',
  editedAt: 'timestamptz',
  deleted: 'boolean',
  ...DECISION,
  ...REVISION,
});

export const dayTemplates = describeTable('day_templates', {
  ...OWN,
  weekday: 'int',
  routeAreaIds: 'uuid[]',
  ...REVISION,
});

export const leaves = describeTable(
  'leaves',
  {
    ...OWN,
    from: 'date',
    to: 'date',
    reason: 'text',
    state: 'text',
    deleted: 'boolean',
    ...DECISION,
    ...REVISION,
  },
  { derived: { approvedTo: 'approved_to' } },
);

export const statements = describeTable('statements', {
  ...OWN,
  month: 'text',
  state: 'text',
  total: 'numeric',
  beforeRestore: 'jsonb',
  ...DECISION,
  ...REVISION,
});

export const expenses = describeTable('expenses', {
  ...OWN,
  date: 'date',
  month: 'text',
  kind: 'text',
  amount: 'numeric',
  note: 'text',
  deleted: 'boolean',
  ...REVISION,
});

export const targets = describeTable(
  'targets',
  {
    repId: 'uuid',
    month: 'text',
    productId: 'uuid',
    qty: 'int',
    value: 'numeric',
    deleted: 'boolean',
  },
  {
    key: 'rep_id, month, product_id',
    derived: { id: `month || ':' || product_id` },
  },
);

export const sales = describeTable('sales', {
  ...OWN,
  source: 'text',
  kind: 'text',
  month: 'text',
  productId: 'uuid',
  fromOutletId: 'uuid',
  toOutletId: 'uuid',
  fromName: 'text',
  toName: 'text',
  territoryId: 'uuid',
  qty: 'int',
  value: 'numeric',
  valueTyped: 'boolean',
  deleted: 'boolean',
  ...REVISION,
});

export const dispatches = describeTable('dispatches', {
  ...OWN,
  date: 'date',
  productId: 'uuid',
  reference: 'text',
  qty: 'int',
  deleted: 'boolean',
});
