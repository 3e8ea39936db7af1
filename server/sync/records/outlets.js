import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { describeFault } from '../../../domain/values/fields.js';
import { NOT_A_DOCTOR } from '../../../domain/outlets/outletEdits.js';
import outletKind from '../../../domain/records/outlets.js';
import { sql } from '../../db/sql.js';
import { outlets } from '../../db/tables.js';
import { invalid } from '../../errors.js';
import { forwardEdits, RETIREMENT } from '../../merges/forwardEdits.js';
import { byId, idsOf } from '../batch.js';
import {
  AREAS,
  heldAt,
  HOLDINGS,
  listingsOf,
  outletFinder,
} from '../references.js';

function build(record, before, known) {
  const { batch, areas, holdings, findOutlet, storedIds } = known;
  const { user } = batch;
  const { recordedAt } = record;
  // One that was added earlier in this push has no listing yet.
  if (storedIds.has(record.id)) findOutlet(record.id, { recordedAt });

  const outlet = {
    retired: false,
    listedFrom: batch.dateOf(recordedAt),
    createdBy: user.id,
    createdAt: recordedAt,
    ...before,
    ...record,
    ...(before?.mergedInto && pick(before, RETIREMENT)),
  };
  const { error } = outletKind.form.safeParse(outlet);
  if (error) throw invalid(describeFault(error));
  if (before && outlet.type !== before.type)
    throw invalid('Only an admin can change the type of an outlet');

  if (outlet.routeAreaId !== before?.routeAreaId) {
    outlet.territoryId = areas[outlet.routeAreaId]?.territoryId;
    if (!heldAt(holdings, outlet.territoryId, recordedAt))
      throw invalid('The area is not in your territory');
    // Moving it into the rep's territory would reveal its new holder's notes.
    if (known.lost.has(outlet.id) && outlet.territoryId !== before.territoryId)
      throw invalid('The outlet is no longer in your territory');
  }
  return outlet.type === 'doctor' ? outlet : { ...outlet, ...NOT_A_DOCTOR };
}

export default {
  // Work made before a territory or an outlet was lost is still accepted. The policies no longer
  // show the rep such an outlet, so it is read and written as the system, after the checks in `build`.
  async apply(batch) {
    const { tx, user } = batch;
    const entries = batch.read('outlets', outletKind.schema);
    const ids = idsOf(entries);
    const facts = await tx.row(
      sql`select ${HOLDINGS} as holdings, ${AREAS} as areas, ${listingsOf(ids)} as listings`,
    );
    const rows = await tx.asSystem(() =>
      tx.rows(
        sql`select ${outlets.stored} from outlets where id = any (${ids}) order by id for no key update`,
      ),
    );
    const isMine = outlet => user.territoryIds.includes(outlet.territoryId);
    const lost = new Set(rows.filter(row => !isMine(row)).map(row => row.id));

    const stored = byId(rows);
    const known = {
      batch,
      holdings: facts.holdings,
      areas: keyBy(facts.areas, 'id'),
      findOutlet: outletFinder(facts),
      lost,
      storedIds: new Set(stored.keys()),
    };

    const changed = await batch.revise(entries, {
      table: outlets,
      stored,
      build: (record, before) => build(record, before, known),
    });

    const isOut = outlet => lost.has(outlet.id) || !isMine(outlet);
    outlets.save(
      tx,
      changed.filter(outlet => !isOut(outlet)),
    );
    if (changed.some(isOut))
      await tx.asSystem(() => outlets.save(tx, changed.filter(isOut)));
    await forwardEdits(tx, changed, byId(rows));

    // The phone must neither keep nor be shown an outlet outside its territories.
    for (const { record, result } of entries) {
      const outlet = stored.get(record?.id);
      if (!outlet || isMine(outlet) || result.status === 'error') continue;
      if (result.status === 'ok') {
        result.record = { id: outlet.id, deleted: true };
      } else {
        delete result.record;
        Object.assign(result, {
          status: 'error',
          message: 'The outlet is not in your territory',
        });
      }
    }
  },
};
