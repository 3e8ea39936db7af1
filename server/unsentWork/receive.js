// A former rep's phone hands its unsent work over, once. All of this needs the system role.
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import sumBy from 'lodash/sumBy.js';
import { ENTITIES } from '../../domain/records/index.js';
import { LIMITS } from '../../domain/values/limits.js';
import { noteDevice } from '../auth/sessions.js';
import { findSignIn } from '../auth/signIns.js';
import { sql } from '../db/sql.js';
import { conflict, forbidden, invalid, signInRequired } from '../errors.js';
import { checkSize } from '../sync/push.js';

export async function requireFormerRep(tx, deviceKey) {
  const signIn = await findSignIn(tx, deviceKey);
  if (!signIn)
    throw signInRequired(
      'Send the device’s key as Authorization: Bearer <key>',
    );
  if (!signIn.unsentWork)
    throw forbidden('Only a former rep’s phone hands work over');
  return signIn;
}

function listsIn(body) {
  checkSize(body, LIMITS.unsentRecords);
  const lists = pickBy(pick(body, ENTITIES), list => list?.length);
  const count = sumBy(Object.values(lists), 'length');
  if (!count) throw invalid('There are no records to hand over');
  return { text: JSON.stringify(lists), count };
}

// Idempotent, since the phone retries after a lost reply.
export async function receive(tx, { id: userId, deviceKey }, body) {
  const { text, count } = listsIn(body);
  tx.send(sql`select lock_sessions(${userId})`);
  const { deviceId } = await requireFormerRep(tx, deviceKey);
  noteDevice(tx, { userId, deviceId });
  tx.send(
    sql`insert into unsent_work (rep_id, device_id, left_at, lists, record_count)
     select id, ${deviceId}, access_changed_at, ${text}, ${count} from users
       where id = ${userId} on conflict do nothing`,
  );
  const { state, isSame } = await tx.row(
    sql`select state, lists = ${text} as is_same from unsent_work
      where rep_id = ${userId} and device_id = ${deviceId} and not superseded`,
  );
  if (!isSame) throw conflict('This phone has already handed its work over');
  return { unsentWork: state };
}
