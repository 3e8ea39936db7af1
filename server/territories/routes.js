import * as z from 'zod';
import * as field from '../../domain/fields.js';
import { territory } from '../../domain/masters.js';
import { listTerritories, saveTerritory } from './territories.js';

export default [
  {
    method: 'GET',
    url: '/admin/territories',
    summary: 'List the territories with their route areas',
    roles: ['admin'],
    handler: ({ tx }) => listTerritories(tx),
  },
  {
    method: 'POST',
    url: '/admin/territories',
    summary: 'Create a territory',
    roles: ['admin'],
    body: territory,
    handler: ({ tx, body }) => saveTerritory(tx, null, body),
  },
  {
    method: 'PUT',
    url: '/admin/territories/:id',
    summary: 'Change a territory, its areas and their order',
    roles: ['admin'],
    params: z.object({ id: field.id() }),
    body: territory,
    handler: ({ tx, params, body }) => saveTerritory(tx, params.id, body),
  },
];
