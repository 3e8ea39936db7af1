// Days, rates, claims and decisions in any order, against a ledger kept here in whole paise.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import { monthOf } from '../../domain/dates/dates.js';
import { createRandom } from '../../server/demo/random.js';
import { addRep } from '../support/company.js';
import {
  claimOf,
  decideMonth,
  describeLines,
  statementOf,
  workDay,
} from '../support/pay.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-04-10T12:00:00+05:30' });
after(server.stop);
const { admin } = server;

const MONTHS = ['2027-01', '2027-02', '2027-03'];
const DATES = MONTHS.flatMap(month => [`${month}-05`, `${month}-25`]);
const CATEGORIES = ['HQ', 'EX', 'OUT'];
const OUTLETS = ['doctor', 'exDoctor', 'outDoctor'];
const STEPS = 50;

// The company's rates by category and date. It starts with none, and each seed adds to them.
const rates = { HQ: {}, EX: {}, OUT: {} };

function dueFor([date, { rank, km }]) {
  const ofCategory = rates[CATEGORIES[rank]];
  const starts = Object.keys(ofCategory).sort();
  const rate = ofCategory[starts.findLast(from => from <= date) ?? starts[0]];
  return rate ? rate.daily + Math.round((km * rate.perKm) / 100) : 0;
}

const paise = amount => Math.round(amount * 100);

for (const seed of [1, 2, 3, 4, 5, 6]) {
  test(`what all statements pay is what is due, and none changes once sent (seed ${seed})`, async () => {
    const random = createRandom(seed * 7919);
    const rep = await addRep(server);
    const days = {};
    const months = {};
    let claimed = 0;

    const linesOf = async month =>
      (await rep.get(`/history/months/${month}`)).expenses;

    async function work() {
      const date = random.pick(DATES);
      const [rank, km] = [random.between(0, 2), random.between(0, 30_000)];
      await workDay(server, rep, date, km / 100, rep.outlets[OUTLETS[rank]]);
      days[date] = { rank: Math.max(rank, days[date]?.rank ?? 0), km };
    }
    async function claim() {
      const amount = random.between(1, 99_999);
      await rep.pushOk({
        expenses: [claimOf(random.pick(DATES), amount / 100)],
      });
      claimed += amount;
    }
    async function setRate() {
      const [category, from] = [random.pick(CATEGORIES), random.pick(DATES)];
      const [daily, perKm] = [
        random.between(0, 90_000),
        random.between(0, 999),
      ];
      await admin.put('/admin/allowances', [
        { category, from, dailyAmount: daily / 100, ratePerKm: perKm / 100 },
      ]);
      rates[category][from] = { daily, perKm };
    }
    // Takes a month one step on: it is submitted, or decided.
    async function advance(month, decision) {
      const { state, rev = 0 } = months[month] ?? {};
      if (state === 'submitted') {
        await decideMonth(admin, rep, month, decision);
        months[month].state = decision;
      } else if (state !== 'approved') {
        await rep.pushOk({ statements: [statementOf(rep, month, rev + 1)] });
        months[month] = {
          state: 'submitted',
          rev: rev + 1,
          sent: describeLines(await linesOf(month)),
        };
      }
    }
    const advanceAny = () =>
      advance(random.pick(MONTHS), random.pick(['approved', 'rejected']));

    for (let step = 0; step < STEPS; step++)
      await random.pick([
        work,
        work,
        work,
        claim,
        setRate,
        advanceAny,
        advanceAny,
      ])();

    const all = [...MONTHS, monthOf(await server.today())];
    for (const month of all) {
      while (months[month]?.state !== 'approved')
        await advance(month, 'approved');
    }

    const { statements } = (await rep.pull()).changes;
    assert.equal(
      sumBy(statements, ({ total }) => paise(total)),
      claimed + sumBy(Object.entries(days), dueFor),
    );
    for (const { month, total } of statements) {
      const lines = await linesOf(month);
      assert.deepEqual(describeLines(lines), months[month].sent);
      assert.equal(
        sumBy(lines, line => paise(line.amount)),
        paise(total),
      );
    }
  });
}
