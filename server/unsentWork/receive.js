// A former rep's phone hands its unsent work over, once. All of this needs the system role.
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import sumBy from 'lodash/sumBy.js';
import { ENTITIES } from '../../domain/records/index.js';
import { LIMITS } from '../../domain/values/limits.js';
import { noteDevice } from '../auth/sessions.js';
import { findSignIn } from '../auth/signIns.js';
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

// A repeat, as after a lost reply, changes nothing.
export async function receive(tx, { id: userId, deviceKey }, body) {
  const { text, count } = listsIn(body);
  tx.send('select lock_sessions($1)', [userId]);
  const { deviceId } = await requireFormerRep(tx, deviceKey);
  noteDevice(tx, { userId, deviceId });
  tx.send(
    `insert into unsent_work (rep_id, device_id, left_at, lists, record_count)
     select id, $2, access_changed_at, $3, $4 from users where id = $1 on conflict do nothing`,
    [userId, deviceId, text, count],
  );
  const { state, isSame } = await tx.row(
    'select state, lists = $3 as is_same from unsent_work where rep_id = $1 and device_id = $2 and not superseded',
    [userId, deviceId, text],
  );
  if (!isSame) throw conflict('This phone has already handed its work over');
  return { unsentWork: state };
}
