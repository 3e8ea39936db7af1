import { query } from './endpoints.js';

export const readReview = query((api, params) =>
  api.get('/admin/overview/review', params),
);
