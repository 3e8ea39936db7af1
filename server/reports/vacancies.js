// Targets and uploaded sales can be a vacant territory's. A report that has `withVacancies` gives the
// territory's id as the `rep_id` of such facts, so that they are grouped and put in teams like a rep's.
import { sql } from '../db/sql.js';

export const REP_OR_VACANCY = sql`coalesce(rep_id, territory_id)`;

export const vacancyName = id =>
  sql`(select name || ' (vacant)' from vacancies(app_today()) vacancy where vacancy.id = ${id})`;

// A row's ids, where `user` is joined on the grouped `column`: a vacancy has `vacantId` in place of `key`.
export const idsWithVacancy = (key, user, column) => [
  { key, expression: sql`${user}.id` },
  {
    key: 'vacantId',
    expression: sql`case when ${user}.id is null then ${column} end`,
  },
];
