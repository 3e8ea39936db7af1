// A rep at work in the browser, for the journeys of calls and detailing.
import { monthOf } from '../../domain/dates/dates.js';
import { addRep, planFor } from './company.js';
import { pageOf } from './controls.js';

const LAST_VISIT_DAYS = 8;

export const button = (page, name) => page.getByRole('button', { name }).last();
export const worklistRow = (page, outlet) =>
  button(page, new RegExp(`^${outlet.name}`));

// A new rep on Home, with this month planned in the HQ area. `earlier(rep, date)` gives last week's calls.
export async function repAtHome(server, browser, earlier = () => []) {
  server.clock.advance({ days: -LAST_VISIT_DAYS });
  const rep = await addRep(server);
  const date = await server.today();
  await rep.pushOk({
    tourPlans: [planFor(rep, monthOf(date))],
    calls: earlier(rep, date),
  });
  server.clock.advance({ days: LAST_VISIT_DAYS });
  const page = await pageOf(server, browser, rep.user.email);
  await worklistRow(page, rep.outlets.doctor).waitFor();
  return { rep, page, ...rep.outlets };
}

// The rep's calls of a date, once the app has sent some by itself.
export async function syncedCalls(page, rep, date) {
  for (let tries = 0; tries < 100; tries++) {
    const { calls = [] } = (await rep.pull()).changes;
    const found = calls.filter(call => call.date === date);
    if (found.length) return found;
    await page.waitForTimeout(300);
  }
  throw new Error('No call reached the server');
}
