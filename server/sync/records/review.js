import { datesOf, reviewDays } from '../../days/review.js';

// Reviews the days that changed plans or leave cover, or covered before. An open day with calls in the
// same push is skipped, so that it is not closed before they are applied; dcrs.js reviews it.
export async function reviewDaysOf(requests, { tx, user, body }) {
  const past = requests.map(datesOf).filter(({ from }) => from <= user.today);
  if (!past.length) return;
  const [from] = past.map(range => range.from).sort();
  const awaitsCalls = ({ id, state }) =>
    state === 'open' && body.calls?.some(call => call?.dcrId === id);
  await reviewDays(tx, [user.id], { from, to: user.today }, awaitsCalls);
}
