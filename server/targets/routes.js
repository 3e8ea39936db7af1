import * as z from 'zod';
import { addMonths } from '../../domain/dates/dates.js';
import * as field from '../../domain/values/fields.js';
import { LIMITS } from '../../domain/values/limits.js';
import {
  BULK_REQUESTS,
  targetChange,
  TARGETS_AT_ONCE,
  visitNorms,
} from '../../domain/targets/targets.js';
import { sendCsv } from '../csv.js';
import { EXPORT_LAYOUTS, exportTargets } from './export.js';
import { readHistory } from './history.js';
import { changeNorms, listNorms, removeNorms, saveNorms } from './norms.js';
import { previewTool } from './preview.js';
import { findTargets, saveTargets } from './targets.js';

const BYTES_A_CHANGE = 300;

const whose = {
  repId: field.optional(field.id('Rep')),
  territoryId: field.optional(field.id('Territory')),
  productId: field.optional(field.id('Product')),
};
const ownerOf = ({ by, territoryId }) =>
  by ?? (territoryId ? 'territory' : 'rep');
const filtersOf = ({ repId, territoryId, productId, ...query }) => ({
  ...query,
  by: ownerOf({ ...query, territoryId }),
  repIds: repId && [repId],
  territoryIds: territoryId && [territoryId],
  productIds: productId && [productId],
});
const period = more =>
  z
    .object({
      from: field.month('From'),
      to: field.month('To'),
      by: field.optional(field.oneOf('By', ['rep', 'territory'])),
      ...whose,
      ...more,
    })
    .refine(
      query => !query[ownerOf(query) === 'rep' ? 'territoryId' : 'repId'],
      {
        error: 'Ask by rep or by territory, not both',
      },
    )
    .refine(({ from, to }) => from <= to, {
      error: 'From must not be after To',
    })
    .refine(({ from, to }) => to < addMonths(from, 12 * LIMITS.reportYears), {
      error: `The period can be at most ${LIMITS.reportYears} years`,
      when: ({ issues }) => !issues.length,
    });
const byFirstMonth = visitNorms.pick({ fromMonth: true });

export default [
  {
    method: 'GET',
    url: '/admin/targets',
    summary: 'The targets of some months, by rep or by territory',
    roles: ['admin'],
    query: period(),
    handler: ({ tx, query }) => findTargets(tx, filtersOf(query)),
  },
  {
    method: 'PUT',
    url: '/admin/targets',
    summary:
      'Set or remove these targets and no others; 409 if one is not as `expected`',
    roles: ['admin'],
    manual: true,
    bodyLimit: TARGETS_AT_ONCE * BYTES_A_CHANGE,
    // The length is checked first, which spares reading the entries of a list that is too long.
    body: field
      .list('Targets', z.unknown(), TARGETS_AT_ONCE)
      .pipe(z.array(targetChange)),
    handler: ({ transact, body }) => transact(tx => saveTargets(tx, body)),
  },
  ...Object.entries(BULK_REQUESTS).map(([tool, body]) => ({
    method: 'POST',
    url: `/admin/targets/${tool}/preview`,
    summary: `The targets before and after a ${tool}; changes nothing`,
    roles: ['admin'],
    body,
    handler: ({ tx, user, body: request }) =>
      previewTool(tx, tool, request, user.today),
  })),
  {
    method: 'GET',
    url: '/admin/targets/history',
    summary: 'Who changed which target from what, newest first',
    roles: ['admin'],
    query: z.object({
      ...whose,
      limit: field.typed(field.whole('Limit', 1, 1_000).default(50)),
      offset: field.typed(field.whole('Offset', 0, 1_000_000_000).default(0)),
    }),
    handler: ({ tx, query }) => readHistory(tx, query),
  },
  {
    method: 'GET',
    url: '/admin/targets/export',
    summary: 'Targets as a CSV file that can be edited and uploaded again',
    roles: ['admin'],
    manual: true,
    query: period({
      layout: field.oneOf('Layout', EXPORT_LAYOUTS).default('long'),
    }),
    handler: async ({ transact, query, reply }) =>
      sendCsv(reply, await transact(tx => exportTargets(tx, filtersOf(query)))),
  },
  {
    method: 'GET',
    url: '/admin/norms',
    summary:
      'Required visits by class and expected calls a day, by first month',
    roles: ['admin'],
    handler: ({ tx }) => listNorms(tx),
  },
  {
    method: 'PUT',
    url: '/admin/norms/:fromMonth',
    summary: 'Set the activity norms from a month on',
    roles: ['admin'],
    params: byFirstMonth,
    body: visitNorms.omit({ fromMonth: true }),
    handler: ({ tx, params, body }) => saveNorms(tx, { ...params, ...body }),
  },
  {
    method: 'PATCH',
    url: '/admin/norms/:fromMonth',
    summary: 'Change some of the norms that start in a month',
    roles: ['admin'],
    params: byFirstMonth,
    body: field.changeOf(visitNorms.omit({ fromMonth: true })),
    handler: ({ tx, params, body }) => changeNorms(tx, params.fromMonth, body),
  },
  {
    method: 'DELETE',
    url: '/admin/norms/:fromMonth',
    summary:
      'Remove the norms that start in a month, so that the earlier ones run on',
    roles: ['admin'],
    params: byFirstMonth,
    handler: ({ tx, params }) => removeNorms(tx, params.fromMonth),
  },
];
