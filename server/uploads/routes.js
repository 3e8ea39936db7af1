import * as z from 'zod';
import { LIMITS } from '../../domain/values/limits.js';
import { sendCsv } from '../csv.js';
import { invalid, notFound } from '../errors.js';
import { UPLOADS } from './entities/index.js';
import { checkMapping, choices } from './choices.js';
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
    // All that a file's column can be taken for.
    fields: Object.entries(columns).map(([key, column]) => {
      const { options, clue } = column.cell(column.label);
      return { key, label: column.label, type: clue ?? 'text', options };
    }),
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
  query: choices,
  handler({ transact, params: { entity }, query, body = Buffer.alloc(0) }) {
    if (!Buffer.isBuffer(body))
      throw invalid('Send the file itself as the body, as text/csv');
    checkMapping(query.mapping, UPLOADS[known(entity)]);
    return run(transact, entity, body, query);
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
  fileRoute(
    'preview',
    preview,
    'Check a workbook or CSV file, changing nothing',
  ),
  fileRoute('commit', commit, 'Store the valid rows of a workbook or CSV file'),
];
