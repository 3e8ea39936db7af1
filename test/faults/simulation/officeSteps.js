// What admins do, and what happens to everyone.
import { addDays, dateIn, timeIn } from '../../../domain/dates/dates.js';
import { identifier, raw } from '../../../server/db/sql.js';
import { confirmDate } from '../../../src/Controller/ClockController.js';
import { signOut } from '../../../src/Controller/SessionController.js';
import { unlockDay } from '../../support/pay.js';
import { TIME_ZONE } from '../../support/server.js';
import { backupOf, restoreTo } from '../support/backups.js';
import { deliverDelayed } from './network.js';
import { choose } from './repSteps.js';

const HOUR = 3600_000;

// A rep whose world was shaken like this may fairly have a call refused.
const shake = phones => phones.forEach(phone => (phone.shaken = true));

export const submittedStatements = ({ server, reps }) =>
  server.sql`select id from statements where rep_id = any (${reps.map(rep => rep.id)}) and state = 'submitted'
     order by month, array_position(${reps.map(rep => rep.id)}::uuid[], rep_id)`;

const requests = ({ server, reps }, rep, table, state, order) =>
  server.sql`select * from ${identifier(table)}
    where rep_id = ${reps[rep].id} and state = ${state} and not deleted order by ${raw(order)}`;

export async function decide(world, id, decision) {
  const { total } = await world.server.admin.post(
    `/approvals/statement/${id}`,
    { decision },
  );
  if (decision === 'approved') world.approvedTotals.set(id, total);
  // A rejected statement is the rep's to submit again, and no restore brings it back.
  else world.phones.forEach(phone => phone.saved.delete(id));
}

export const OFFICE_STEPS = {
  async backUp(world) {
    const { prices, rates, approvedTotals } = world;
    world.backup = {
      file: await backupOf(world.server),
      facts: structuredClone({ prices, rates, approvedTotals }),
    };
  },
  async restore(world) {
    await restoreTo(world.server, world.backup.file);
    Object.assign(world, world.backup.facts);
    shake(world.phones);
  },
  passTime: (world, { hours }) => world.pass(hours * HOUR),
  deliverDelayed(world) {
    // A pull that arrives days late tells the server that the phone had nothing to send.
    if (world.delayed.some(({ url }) => url === '/sync/pull'))
      shake(world.phones);
    return deliverDelayed(world.delayed);
  },
  // Asked for the date, the rep reads it off the wrong clock.
  async drift({ phones }, { phone: index, hours }) {
    const phone = phones[index];
    phone.clockError = hours * HOUR;
    shake([phone]);
    const { dateInDoubt, serverTime } = phone.select(state => state.sync);
    const shown = Math.max(phone.device.now(), Date.parse(serverTime));
    if (dateInDoubt)
      await phone.dispatch(
        confirmDate(dateIn(shown, TIME_ZONE), timeIn(shown, TIME_ZONE)),
      );
  },
  endSessions: ({ server, reps }, { rep }) =>
    server.sql`delete from tokens where user_id = ${reps[rep].id}`,
  async signOutAndIn({ phones }, { phone }) {
    await phones[phone].dispatch(signOut());
    await phones[phone].signIn(phones[phone].rep.email);
  },
  async unlock({ server, reps }, { rep, pick }) {
    const repId = reps[rep].id;
    const days =
      await server.sql`select date from dcrs where rep_id = ${repId} order by date`;
    const missed = { date: addDays(await server.today(), -2) };
    const { date } = choose([...days, missed], pick);
    await unlockDay(server, reps[rep], date);
  },
  async unlockDate({ server, reps }, { rep, daysAgo }) {
    const date = addDays(await server.today(), -daysAgo);
    await unlockDay(server, reps[rep], date);
  },
  async relock({ server, reps, phones }, { rep, pick }, tally) {
    const repId = reps[rep].id;
    const days =
      await server.sql`select date from dcrs where rep_id = ${repId} and state = 'unlocked' order by date`;
    if (!days.length) return;
    await server.admin.post('/admin/dcr-locks', {
      repId,
      ...choose(days, pick),
    });
    shake(phones.filter(phone => phone.rep === reps[rep]));
    tally('days locked again');
  },
  async decidePlan(world, { rep, pick, decision }, tally) {
    const plan = choose(
      await requests(world, rep, 'tour_plans', 'submitted', 'month'),
      pick,
    );
    if (!plan) return;
    await world.server.admin.post(`/approvals/tourPlan/${plan.id}`, {
      decision,
    });
    tally(`plans ${decision}`);
  },
  async decideLeave(world, { rep, pick, decision }, tally) {
    const leave = choose(
      await requests(world, rep, 'leaves', 'submitted', 'from_date'),
      pick,
    );
    if (!leave) return;
    await world.server.admin.post(`/approvals/leave/${leave.id}`, { decision });
    tally(`leave ${decision}`);
  },
  async decideRevision(world, { rep, pick, decision }, tally) {
    const revision = choose(
      await requests(world, rep, 'day_revisions', 'submitted', 'date'),
      pick,
    );
    if (!revision) return;
    await world.server.admin.post(`/approvals/dayRevision/${revision.id}`, {
      decision,
    });
    tally(`revised days ${decision}`);
  },
  async cancelRevision(world, { rep, pick }) {
    const revision = choose(
      await requests(world, rep, 'day_revisions', 'approved', 'date'),
      pick,
    );
    if (revision)
      await world.server.admin.post(
        `/approvals/dayRevision/${revision.id}/cancel`,
        {},
      );
  },
  async amendLeave(world, { rep, pick }, tally) {
    const leave = choose(
      await requests(world, rep, 'leaves', 'approved', 'from_date'),
      pick,
    );
    if (!leave) return;
    const shortens = pick % 2 && leave.fromDate < leave.toDate;
    await world.server.admin.post(
      `/approvals/leave/${leave.id}/${shortens ? 'shorten' : 'cancel'}`,
      shortens ? { to: leave.fromDate } : {},
    );
    tally(shortens ? 'leave shortened' : 'leave cancelled');
  },
  // Between two steps, so that no call falls on the very instant.
  async reprice(world, { qty }) {
    const { id, name } = world.product;
    const price = (qty * 137 + 1) / 100;
    world.pass(30_000);
    await world.server.admin.put(`/admin/products/${id}`, { name, price });
    world.prices.push({ from: world.now(), price });
    world.pass(30_000);
  },
  async changeRate({ server, rates }, { pick, daysAgo, qty }) {
    const rate = {
      category: choose(['HQ', 'EX', 'OUT'], pick),
      from: addDays(await server.today(), -daysAgo),
      dailyAmount: 100 + qty,
      ratePerKm: (qty * 15 + 5) / 100,
    };
    await server.admin.put('/admin/allowances', [rate]);
    rates.push(rate);
  },
  // The first rate of each category stays, since it covers the days before all others.
  async removeRate(world, { pick }) {
    const rate = choose(world.rates.slice(3), pick);
    if (!rate) return;
    const { category, from } = rate;
    await world.server.admin.delete(`/admin/allowances/${category}/${from}`);
    world.rates = world.rates.filter(
      each => each.category !== category || each.from !== from,
    );
  },
  async decide(world, { pick, decision }) {
    const statement = choose(await submittedStatements(world), pick);
    if (statement) await decide(world, statement.id, decision);
  },
  async reassign({ server, reps, territories, phones }, { rep, pick }) {
    const [first, second] = territories.map(territory => territory.id);
    const territoryIds = choose([[first], [second], [first, second], []], pick);
    await server.admin.patch(`/admin/users/${reps[rep].id}`, { territoryIds });
    shake(phones.filter(phone => phone.rep === reps[rep]));
  },
  async moveOutlet({ server, territories, phones }, { pick }) {
    const id = choose(territories[pick % 2].outletIds, pick);
    const area = choose(territories[1 - (pick % 2)].routeAreas, pick);
    await server.admin.patch(`/admin/outlets/${id}`, { routeAreaId: area.id });
    shake(phones);
  },
};
