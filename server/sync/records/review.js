import { datesOf, reviewDays } from '../../days/review.js';

// Reviews the days that changed plans or leave speak for, or spoke for before. An open day for which
// the same push brings calls must not close ahead of them, so days.js reviews that one.
export async function reviewDaysOf(requests, { tx, user, body }) {
  const past = requests.map(datesOf).filter(({ from }) => from <= user.today);
  if (!past.length) return;
  const [from] = past.map(range => range.from).sort();
  const awaitsCalls = ({ id, state }) =>
    state === 'open' && body.calls?.some(call => call?.dcrId === id);
  await reviewDays(tx, [user.id], { from, to: user.today }, awaitsCalls);
}
