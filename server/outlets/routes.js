import union from 'lodash/union.js';
import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { LIMITS } from '../../domain/values/limits.js';
import {
  adminOutlet,
  duplicateQuery,
  outletsChange,
} from '../../domain/outlets/outletEdits.js';
import { VISIT_CLASSES } from '../../domain/outlets/outlets.js';
import {
  COLUMN_SORTS,
  PAGE_SIZE,
  SORTS,
  TAB_TYPES,
  UNSPECIFIED,
  VISIT_FILTERS,
} from '../../domain/outlets/territory.js';
import { describeTerritory, listOutlets, listSpecialities } from './browse.js';
import { describeOutlet, listFigures, listVisits } from './detail.js';
import {
  addOutlet,
  changeOutlet,
  changeOutlets,
  findDuplicates,
} from './edit.js';
import { exportOutlets } from './export.js';

const OFFICE = ['manager', 'admin'];
const byId = z.object({ id: field.id() });
const byTerritory = z.object({ territoryId: field.id('Territory').optional() });
const editable = adminOutlet.omit({ retired: true, retiredReason: true });

const listQuery = byTerritory.extend({
  tab: field.oneOf('Tab', Object.keys(TAB_TYPES)).default('route'),
  q: field.text('Search', LIMITS.nameLength).default(''),
  areaId: field.id('Area').optional(),
  visitClass: field
    .oneOf('Visit class', [...VISIT_CLASSES, UNSPECIFIED])
    .optional(),
  speciality: field.name('Speciality').optional(),
  status: field
    .oneOf('Status', [...Object.keys(VISIT_FILTERS), 'retired'])
    .optional(),
  sort: field
    .oneOf('Sort', union(COLUMN_SORTS, Object.keys(SORTS)))
    .default('name'),
  order: field.oneOf('Order', ['asc', 'desc']).default('asc'),
  format: field.oneOf('Format', ['json', 'csv', 'xlsx']).default('json'),
  limit: field.typed(field.whole('Limit', 1, 1_000).default(PAGE_SIZE)),
  offset: field.typed(field.whole('Offset', 0, 10_000_000).default(0)),
});

export default [
  {
    method: 'GET',
    url: '/outlets',
    summary:
      'Search, filter, sort, page or export the outlets that the caller may see',
    roles: OFFICE,
    query: listQuery,
    handler: ({ tx, user, query, reply }) =>
      query.format === 'json'
        ? listOutlets(tx, user, query)
        : exportOutlets(tx, user, query, reply),
  },
  {
    method: 'GET',
    url: '/outlets/summary',
    summary: 'Outlet counts and specialities, and for one territory its route',
    roles: OFFICE,
    query: byTerritory,
    handler: ({ tx, user, query }) =>
      describeTerritory(tx, user, query.territoryId),
  },
  {
    method: 'GET',
    url: '/outlets/:id',
    summary: 'An outlet with its visits, audits and sales',
    roles: OFFICE,
    params: byId,
    query: z.object({
      from: field.optional(field.date('From')),
      to: field.optional(field.date('To')),
    }),
    handler: ({ tx, user, params, query }) =>
      describeOutlet(tx, user, params.id, query),
  },
  {
    method: 'GET',
    url: '/outlets/:id/visits',
    summary: 'A summary of every call on an outlet, whoever made it',
    roles: ['rep', ...OFFICE],
    params: byId,
    handler: ({ tx, user, params }) => listVisits(tx, user, params.id),
  },
  {
    method: 'GET',
    url: '/outlets/:id/figures',
    summary: 'An outlet’s recent audits and sales, whoever entered them',
    roles: ['rep', ...OFFICE],
    params: byId,
    handler: ({ tx, user, params }) => listFigures(tx, user, params.id),
  },
  {
    method: 'GET',
    url: '/admin/specialities',
    summary: 'The specialities in use, the most used first',
    roles: ['admin'],
    handler: ({ tx }) => listSpecialities(tx),
  },
  {
    method: 'POST',
    url: '/admin/outlets/duplicates',
    summary: 'The outlets of the same territory that this one may repeat',
    roles: ['admin'],
    body: duplicateQuery,
    handler: ({ tx, body }) => findDuplicates(tx, body),
  },
  {
    method: 'POST',
    url: '/admin/outlets',
    summary: 'Add an outlet',
    roles: ['admin'],
    body: editable.extend({ id: field.id().optional() }),
    handler: ({ tx, user, body }) => addOutlet(tx, user, body),
  },
  {
    method: 'PATCH',
    url: '/admin/outlets',
    summary: 'Move, retire or restore several outlets, all or none',
    roles: ['admin'],
    body: outletsChange,
    handler: ({ tx, body: { ids, ...change } }) =>
      changeOutlets(tx, ids, change),
  },
  {
    method: 'PATCH',
    url: '/admin/outlets/:id',
    summary: 'Change the given fields of an outlet',
    roles: ['admin'],
    params: byId,
    body: adminOutlet.partial(),
    handler: ({ tx, params, body }) => changeOutlet(tx, params.id, body),
  },
];
