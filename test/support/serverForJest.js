// Jest cannot load the server, so it forks this with a kind of company and the time. It gets the address back.
import { attach, demoFile } from './assets.js';
import { addRep, callOn, planFor, setUpCompany } from './company.js';
import { startDemoServer } from './demo.js';
import { statementOf, workDay } from './pay.js';
import { PASSWORD, startServer } from './server.js';

const COMPANIES = {
  demo: now =>
    startDemoServer({
      now,
      reps: 2,
      outletsPerRep: 20,
      products: 4,
      months: 1,
    }),

  // In April 2027. day@example.com has a plan and a call last week, plan@ has nothing,
  // expenses@ worked on 12 March, and waiting@ has submitted May's plan and February's statement.
  async small(now) {
    const server = await startServer({ now });
    const { admin, manager, products } = await setUpCompany(server);
    await attach(admin, products[0], 'Leaflet', demoFile('leaflet.pdf'));
    const add = name =>
      addRep(server, { email: `${name}@example.com`, managerId: manager.id });
    server.clock.advance({ days: -7 });
    const rep = await add('day');
    const samples = [{ productId: products[1].id, qty: 3 }];
    await rep.pushOk({
      tourPlans: [planFor(rep, '2027-04')],
      calls: [
        callOn(rep, await server.today(), rep.outlets.doctor, { samples }),
      ],
    });
    server.clock.advance({ days: 7 });
    await add('plan');
    await workDay(server, await add('expenses'), '2027-03-12', 55);
    const waiting = await add('waiting');
    await workDay(server, waiting, '2027-02-12', 90);
    await waiting.pushOk({
      tourPlans: [planFor(waiting, '2027-05')],
      statements: [statementOf(waiting, '2027-02')],
    });
    return { ...server, manager: manager.user.email };
  },
};

process.on('disconnect', () => process.exit());
const [kind, now] = process.argv.slice(2);
const { url, clock, manager } = await COMPANIES[kind](now);
process.send({
  url,
  manager,
  password: PASSWORD,
  clockOffset: clock.now() - Date.now(),
});
