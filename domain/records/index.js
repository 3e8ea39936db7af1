// Every kind of record that a phone pushes.
import sortBy from 'lodash/sortBy.js';
import calls from './calls.js';
import dayRevisions from './dayRevisions.js';
import dayTemplates from './dayTemplates.js';
import dcrs from './dcrs.js';
import expenses from './expenses.js';
import leaves from './leaves.js';
import outlets from './outlets.js';
import sales from './sales.js';
import statements from './statements.js';
import tourPlans from './tourPlans.js';
import unlockRequests from './unlockRequests.js';

// In the order in which the server applies them: by stage, then as listed.
export const KINDS = sortBy(
  [
    outlets,
    dayTemplates,
    tourPlans,
    leaves,
    dayRevisions,
    dcrs,
    calls,
    unlockRequests,
    expenses,
    sales,
    statements,
  ],
  'stage',
);

// An object with `valueOf(kind)` under each kind's name.
export const mapKinds = valueOf =>
  Object.fromEntries(KINDS.map(kind => [kind.entity, valueOf(kind)]));

export const RECORDS = mapKinds(kind => kind);
export const ENTITIES = Object.keys(RECORDS);
