// Every exception as {repId, date, kind}, found by comparing each call and day with every other.
import _ from 'lodash';
import { addDays } from '../../../domain/dates/dates.js';

const USUAL = {
  batchCalls: 5,
  batchMinutes: 5,
  excessPct: 50,
  excessKm: 25,
  closeCalls: 3,
  closeMinutes: 3,
  clashMinutes: 30,
  consecutiveDays: 2,
  identicalCalls: 5,
  identicalDays: 6,
};

const minutesFrom = (first, last) =>
  (Date.parse(last) - Date.parse(first)) / 60_000;
const entry = call => call.firstRecordedAt ?? call.recordedAt;
const outletsOf = calls => _.uniq(_.map(calls, 'outletId')).sort();

// Reps' changes to their lists are left to the test that makes them. `managerOn(repId, date)` gives an id.
export function reckonExceptions({ calls, dcrs }, managerOn, limits = USUAL) {
  const callsOn = _.groupBy(calls, 'date');
  return dcrs.flatMap(({ repId, date, km, suggestedKm, category }) => {
    const madeBefore = days =>
      _.filter(callsOn[addDays(date, -days)], { repId });
    const made = madeBefore(0);
    const met = _.sortBy(_.filter(made, { outcome: 'met' }), 'time', 'id');
    const later = made.filter(
      call => minutesFrom(call.time, entry(call)) > limits.batchMinutes,
    );
    const enteredWith = first =>
      later
        .map(call => minutesFrom(entry(first), entry(call)))
        .filter(gap => gap >= 0 && gap <= limits.batchMinutes);
    const hurried = met
      .slice(1)
      .filter(
        (call, before) =>
          call.outletId !== met[before].outletId &&
          minutesFrom(met[before].time, call.time) < limits.closeMinutes,
      );
    const manager = managerOn(repId, date);
    const colleagues = _.filter(
      callsOn[date],
      call =>
        call.jointWithManager &&
        call.repId !== repId &&
        manager &&
        managerOn(call.repId, date) === manager,
    );
    const extraKm = _.round(km - suggestedKm, 2);

    const found = {
      batchEntry: later.some(
        call => enteredWith(call).length >= limits.batchCalls,
      ),
      excessKm:
        category &&
        extraKm >= limits.excessKm &&
        100 * extraKm >= limits.excessPct * suggestedKm,
      closeCalls: hurried.length >= limits.closeCalls,
      managerClash: _.filter(made, 'jointWithManager').some(own =>
        colleagues.some(
          other =>
            other.routeAreaId !== own.routeAreaId &&
            Math.abs(minutesFrom(own.time, other.time)) < limits.clashMinutes,
        ),
      ),
      consecutiveDays: _.filter(met, { outletType: 'doctor' }).some(
        ({ outletId }) =>
          _.range(1, limits.consecutiveDays).every(days =>
            _.some(madeBefore(days), { outletId, outcome: 'met' }),
          ),
      ),
      identicalDay:
        outletsOf(made).length >= limits.identicalCalls &&
        _.range(1, limits.identicalDays + 1).some(days =>
          _.isEqual(outletsOf(madeBefore(days)), outletsOf(made)),
        ),
    };
    return _.keys(_.pickBy(found)).map(kind => ({
      repId,
      date,
      kind,
      extraKm: kind === 'excessKm' ? extraKm : 0,
    }));
  });
}
