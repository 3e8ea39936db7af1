import { createSearch } from '../../../domain/values/search.js';

export const filterBy = (items, query, keys) =>
  createSearch(items, item => keys.map(key => item[key]))(query);
