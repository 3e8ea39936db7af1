import { withConsequences } from '../../domain/outlets/outletEdits.js';
import outletKind from '../../domain/records/outlets.js';
import { differences } from '../audit.js';
import { sql } from '../db/sql.js';
import { outlets } from '../db/tables.js';

// A rep who retires a duplicate does not mean to retire the survivor, so these are not passed on.
export const RETIREMENT = ['retired', 'retiredReason'];
const FORWARDED = Object.keys(outletKind.fields).filter(
  name => !RETIREMENT.includes(name),
);

// Repeats on each survivor what a push changed on its merged duplicates, if the survivor is the rep's.
export async function forwardEdits(tx, changed, earlier) {
  const edited = changed.filter(outlet => outlet.mergedInto);
  if (!edited.length) return;
  const survivors = await tx.rows(
    sql`select ${outlets.stored} from outlets where id = any (${edited.map(outlet => outlet.mergedInto)})
     order by id for no key update`,
  );
  for (const survivor of survivors) {
    for (const outlet of edited.filter(one => one.mergedInto === survivor.id)) {
      const edits = differences(earlier.get(outlet.id), outlet, FORWARDED);
      for (const { key, after } of edits) survivor[key] = after;
      if (survivor.routeAreaId === outlet.routeAreaId)
        survivor.territoryId = outlet.territoryId;
    }
  }
  // The push has checked the area, which may be in a territory that the rep has lost since.
  await tx.asSystem(() => outlets.save(tx, survivors.map(withConsequences)));
}
