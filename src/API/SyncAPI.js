import { notOurServer } from './client.js';

export async function push(api, lists, cursor) {
  const { results } = await api.post('/sync/push', { ...lists, cursor });
  if (!Array.isArray(results)) throw notOurServer();
  return results;
}

export async function pull(api, since, unsent) {
  const page = await api.get('/sync/pull', {
    since,
    unsent: unsent || undefined,
  });
  if (typeof page.cursor !== 'string' || !page.changes) throw notOurServer();
  return page;
}
