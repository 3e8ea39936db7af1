import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { listLikelyPairs, markDistinct } from './likelyPairs.js';
import { mergeOutlet } from './merge.js';

const byId = z.object({ id: field.id() });

export default [
  {
    method: 'GET',
    url: '/admin/outlets/duplicates',
    summary: 'Pairs of outlets that are likely to be the same',
    roles: ['admin'],
    query: z.object({ territoryId: field.id('Territory').optional() }),
    handler: ({ tx, user, query }) =>
      listLikelyPairs(tx, user, query.territoryId),
  },
  {
    method: 'POST',
    url: '/admin/outlets/:id/merge',
    summary: 'Merge a duplicate into the outlet that stays',
    roles: ['admin'],
    params: byId,
    body: z.object({ into: field.id('The outlet to keep') }),
    handler: ({ tx, user, params, body }) =>
      mergeOutlet(tx, user, params.id, body.into),
  },
  {
    method: 'POST',
    url: '/admin/outlets/:id/distinct',
    summary: 'Stop listing two outlets as likely duplicates',
    roles: ['admin'],
    params: byId,
    body: z.object({ from: field.id('The other outlet') }),
    handler: ({ tx, params, body }) => markDistinct(tx, params.id, body.from),
  },
];
