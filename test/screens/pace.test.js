import { timeGone } from '../../domain/sales/sales.js';
import { goalTone } from '../../src/Component/Reports/words';
import { describePace, paceTone } from '../../src/Component/Targets/pace';

test.each([
  [56, '2027-01-06', 'success', 'On pace'],
  [16, '2027-01-06', 'success', 'Nearly on pace'],
  [12, '2027-01-06', 'warning', 'Behind'],
  [11, '2027-01-06', 'danger', 'Far behind'],
  [100, '2027-01-20', 'success', 'Target met'],
  [80, '2027-02-01', 'success', 'Nearly met'],
  [60, '2027-02-01', 'warning', 'Short of target'],
  [56, '2027-02-01', 'danger', 'Short of target'],
])('%d%% of January on %s is %s everywhere', (percent, today, tone, label) => {
  const gone = timeGone('2027-01', '2027-01', today);
  expect(paceTone(percent, gone)).toBe(tone);
  expect(goalTone(percent, true, gone)).toBe(tone);
  expect(describePace(percent, gone)).toEqual({ tone, label });
});

test('a month with no goal, or that has not begun, has no colour', () => {
  expect([paceTone(null, 50), paceTone(0, 0)]).toEqual([undefined, undefined]);
  expect(describePace(null, 50).label).toBe('No target set');
  expect(describePace(0, 0).label).toBe('Not begun');
});
