import * as z from 'zod';
import { ROLES } from '../../domain/accounts/accounts.js';
import { dayRange } from '../../domain/days/dayRanges.js';
import * as field from '../../domain/values/fields.js';
import { readDayDetail, readDays } from './days.js';

const ofRep = z.object({ repId: field.id('Rep') });
const READ_ONLY = { readOnly: true };

export default [
  {
    method: 'GET',
    url: '/reps/:repId/days',
    summary: 'A rep’s reports, calls, plans and leave over a range of dates',
    roles: ROLES,
    params: ofRep,
    query: dayRange,
    manual: true,
    handler: ({ transact, params, query }) =>
      transact(tx => readDays(tx, params.repId, query), READ_ONLY),
  },
  {
    method: 'GET',
    url: '/reps/:repId/days/:date',
    summary: 'One day’s planned outlets, rates and unlocks',
    roles: ROLES,
    params: ofRep.extend({ date: field.date() }),
    handler: ({ tx, params }) => readDayDetail(tx, params.repId, params.date),
  },
];
