// What befalls a random company's people late in March, and the test's own record of it.
import { addDays } from '../../../domain/dates/dates.js';
import { addUser } from '../company.js';

// `step(date, mastersAt)` makes a day's changes and resolves to the reps who then work.
// `ends` has each former rep's {lastDay, owesUntil, outlets}, and `managersAt[date]` each person's manager.
export async function planMoves(server, reps, managers) {
  const change = ({ id }, fields) =>
    server.admin.patch(`/admin/users/${id}`, fields);
  const managerOf = Object.fromEntries(
    reps.map(({ id, user }) => [id, user.managerId]),
  );
  function putUnder(person, manager) {
    managerOf[person.id] = manager.id;
    return change(person, { managerId: manager.id });
  }

  const head = await addUser(server, { role: 'manager' });
  const zone = await addUser(server, { role: 'manager' });
  await putUnder(zone, head);
  await putUnder(managers[0], zone);
  await putUnder(managers[1], head);

  const [, mover, leaver, promoted] = reps;
  const working = new Set(reps);
  const [ends, managersAt] = [{}, {}];

  async function step(date, mastersAt) {
    const lastDay = addDays(date, -1);
    function end(rep, owesUntil, fields) {
      working.delete(rep);
      ends[rep.id] = {
        lastDay,
        owesUntil,
        territoryIds: rep.user.territoryIds,
        outlets: mastersAt[lastDay].outlets,
      };
      return change(rep, fields);
    }
    if (date === '2027-03-26') await putUnder(mover, managers[1]);
    if (date === '2027-03-27') await end(leaver, lastDay, { leftOn: lastDay });
    if (date === '2027-03-28') await end(promoted, date, { role: 'manager' });
    if (date === '2027-03-30') {
      const successor = await addUser(server, {
        territoryIds: leaver.user.territoryIds,
      });
      await putUnder(successor, promoted);
      working.add(successor);
    }
    managersAt[date] = { ...managerOf };
    return [...working];
  }
  return { head, zone, ends, managersAt, step };
}
