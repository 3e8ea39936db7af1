import { DIRECTORY, mutation, query } from './endpoints.js';

export const listUploads = query(api => api.get('/admin/master'));

// `step` is 'preview' or 'commit'.
export const sendFile = mutation(
  (api, entity, step, file, onProgress) =>
    api.upload(`/admin/master/${entity}/${step}`, file, { onProgress }),
  [DIRECTORY],
);

export const saveTemplate = (api, files, entity) =>
  api.authorized(headers =>
    files.saveDownload({
      name: `${entity}.csv`,
      url: api.urlOf(`/admin/master/${entity}/template`),
      headers,
    }),
  );
