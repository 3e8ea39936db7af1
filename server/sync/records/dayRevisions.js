import { monthOf } from '../../../domain/dates/dates.js';
import { revisionLock } from '../../../domain/days/days.js';
import { isWork } from '../../../domain/plans/plans.js';
import { revisionId } from '../../../domain/records/ids.js';
import { sql } from '../../db/sql.js';
import { invalid } from '../../errors.js';
import { outdated } from '../batch.js';
import { loadAreaIds, requireAreas } from '../references.js';
import { reviewDaysOf } from './review.js';

const decided = revision =>
  outdated(revision, `This day’s change was already ${revision.state}`);

export default {
  async load(records, { tx, user }) {
    const [areas, days] = await Promise.all([
      loadAreaIds(tx),
      tx.rows(
        sql`select date, state from dcrs where rep_id = ${user.id} and date = any (${records.map(each => each.date)})`,
      ),
    ]);
    return { ...areas, days };
  },

  remove(before) {
    if (before.state !== 'submitted') throw decided(before);
  },

  build(record, before, { user, areaIds, days }) {
    const { date, workType } = record;
    if (record.id !== revisionId(user.id, date))
      throw invalid('The id is not that of this day’s revision');
    if (before?.state === 'approved') throw decided(before);
    const dcr = days.find(day => day.date === date);
    const lock = revisionLock(date, { dcr, earlier: before }, user.today);
    if (lock) throw invalid(lock);
    const routeAreaIds = isWork(workType) ? record.routeAreaIds : [];
    requireAreas(routeAreaIds, areaIds);
    return { ...record, routeAreaIds, state: 'submitted' };
  },

  async after(changed, { batch, entries }) {
    for (const { whole, result } of entries) {
      if (whole && result.status === 'error')
        batch.faultyMonths.add(monthOf(whole.date));
    }
    await reviewDaysOf(changed, batch);
  },
};
