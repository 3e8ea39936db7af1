import { audit } from '../audit.js';
import { alphabetical, jsonList, sql } from '../db/sql.js';
import { holidays, products, settings } from '../db/tables.js';
import { WAS_REP } from '../users/postings.js';
import { storableZone } from './timeZone.js';

export const readSettings = tx =>
  tx.row(sql`select ${settings.shown} from settings`);

export async function changeSettings(tx, change) {
  tx.send(sql`select from settings for update`);
  const next = { ...(await readSettings(tx)), ...change };
  if (change.timeZone) next.timeZone = await storableZone(tx, change.timeZone);
  settings.save(tx, [next]);
  audit(tx, 'settings.change', change);
  return next;
}

export function saveHoliday(tx, holiday) {
  holidays.save(tx, [{ ...holiday, deleted: false }]);
  audit(tx, 'holiday.save', holiday);
}

export function removeHoliday(tx, date) {
  tx.send(sql`update holidays set deleted = true where date = ${date}`);
  audit(tx, 'holiday.remove', { date });
}

// What the screens of managers and admins need to name things and to fill their filters.
export const readDirectory = tx =>
  tx.row(sql`select app_today() as today,
    (select to_json(s) from (select ${settings.shown} from settings) s) as settings,
    ${jsonList(sql`select ${holidays.shown} from holidays where not deleted order by date`)} as holidays,
    ${jsonList(sql`select id, name, email, role, active, manager_id as "managerId", territory_ids as "territoryIds",
        employee_code as "employeeCode", mobile, ${WAS_REP} as "wasRep",
        id in (select manager_id from postings where manager_id is not null) as "wasManager"
      from users order by ${alphabetical(sql`name`)}`)} as users,
    ${jsonList(sql`select id, name, headquarters from territories
      where app_setting('app.role') = 'admin' or id = any (my_territories()) order by ${alphabetical(sql`name`)}`)} as territories,
    ${jsonList(sql`select ${products.shown} from products order by ${alphabetical(sql`name`)}`)} as products`);
