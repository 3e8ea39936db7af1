import * as z from 'zod';
import { LIMITS } from '../../domain/values/limits.js';
import { sendCsv } from '../csv.js';
import { invalid, notFound } from '../errors.js';
import { UPLOADS } from './entities/index.js';
import { commit, preview } from './uploads.js';

const params = z.object({ entity: z.string() });

function known(entity) {
  if (Object.hasOwn(UPLOADS, entity)) return entity;
  throw notFound(`The uploads are ${Object.keys(UPLOADS).join(', ')}`);
}

function describe(entity) {
  const { label, summary, columns } = UPLOADS[entity];
  return {
    entity,
    label,
    summary,
    columns: Object.entries(columns)
      .filter(([, column]) => column.help)
      .map(([key, column]) => ({
        key,
        label: column.label,
        help: column.help,
        required: Boolean(column.required),
      })),
  };
}

const fileRoute = (step, run, summary) => ({
  method: 'POST',
  url: `/admin/master/:entity/${step}`,
  summary,
  roles: ['admin'],
  manual: true,
  bodyLimit: LIMITS.uploadBytes,
  params,
  handler({ transact, params: { entity }, body = Buffer.alloc(0) }) {
    if (!Buffer.isBuffer(body))
      throw invalid('Send the file itself as the body, as text/csv');
    return run(transact, known(entity), body);
  },
});

export default [
  {
    method: 'GET',
    url: '/admin/master',
    summary: 'List the uploads and their columns',
    roles: ['admin'],
    handler: () => Object.keys(UPLOADS).map(describe),
  },
  {
    method: 'GET',
    url: '/admin/master/:entity/template',
    summary: 'A CSV file with the headings of an upload',
    roles: ['admin'],
    params,
    handler: ({ params: { entity }, reply }) =>
      sendCsv(reply, {
        fileName: `${known(entity)}.csv`,
        columns: describe(entity).columns,
        rows: [],
      }),
  },
  fileRoute('preview', preview, 'Check a CSV file, changing nothing'),
  fileRoute('commit', commit, 'Store the valid rows of a CSV file'),
];
