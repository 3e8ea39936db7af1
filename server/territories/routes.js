import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { routeArea, territory } from '../../domain/company/masters.js';
import {
  changeTerritory,
  listTerritories,
  listUnusedAreaIds,
  removeTerritory,
  saveTerritory,
} from './territories.js';

const params = z.object({ id: field.id() });
const given = territory.extend({
  removedAreaIds: field
    .list('Removed areas', field.id('Area'), 1_000)
    .default([]),
});
const areaChange = field
  .changeOf(routeArea)
  .refine(area => area.id || area.name, 'A new area needs a name');
const change = field.changeOf(territory).extend({
  routeAreas: field.list('Areas', areaChange, 1_000).default([]),
  reorder: field.flag('Reorder').default(false),
  removedAreaIds: given.shape.removedAreaIds,
});

export default [
  {
    method: 'GET',
    url: '/admin/territories',
    summary: 'List the territories with their route areas',
    roles: ['admin'],
    handler: ({ tx }) => listTerritories(tx),
  },
  {
    method: 'GET',
    url: '/admin/territories/:id/unused-areas',
    summary: 'List the ids of the areas that can be removed',
    roles: ['admin'],
    params,
    handler: ({ tx, params: { id } }) => listUnusedAreaIds(tx, id),
  },
  {
    method: 'POST',
    url: '/admin/territories',
    summary: 'Create a territory',
    roles: ['admin'],
    body: given,
    handler: ({ tx, body }) => saveTerritory(tx, null, body),
  },
  {
    method: 'PUT',
    url: '/admin/territories/:id',
    summary: 'Change a territory, its areas and their order',
    roles: ['admin'],
    params,
    body: given,
    handler: ({ tx, params: { id }, body }) => saveTerritory(tx, id, body),
  },
  {
    method: 'PATCH',
    url: '/admin/territories/:id',
    summary:
      'Change some fields of a territory and its areas; with reorder, the areas take the order given',
    roles: ['admin'],
    params,
    body: change,
    handler: ({ tx, params: { id }, body }) => changeTerritory(tx, id, body),
  },
  {
    method: 'DELETE',
    url: '/admin/territories/:id',
    summary: 'Remove a territory that never had a rep or an outlet',
    roles: ['admin'],
    params,
    handler: ({ tx, params: { id } }) => removeTerritory(tx, id),
  },
];
