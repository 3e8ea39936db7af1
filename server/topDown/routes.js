import { topDownPeriod, topDownRequest } from '../../domain/targets/topDown.js';
import { readBases } from './bases.js';
import { previewTopDown } from './preview.js';

export default [
  {
    method: 'GET',
    url: '/admin/targets/top-down',
    summary:
      'What a figure can be shared by: each territory’s past sales and potential, and the season',
    roles: ['admin'],
    query: topDownPeriod(),
    handler: ({ tx, user, query }) => readBases(tx, query, user.today),
  },
  {
    method: 'POST',
    url: '/admin/targets/top-down/preview',
    summary:
      'The targets before and after sharing each territory’s figure over products and months; changes nothing',
    roles: ['admin'],
    body: topDownRequest,
    handler: ({ tx, user, body }) => previewTopDown(tx, body, user.today),
  },
];
