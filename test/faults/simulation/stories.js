// A story is a list of steps. Phones 0 and 1 are the first rep's, and phone 2 is the second rep's only one.
import fc from 'fast-check';

const among = (...values) => fc.constantFrom(...values);
const upTo = max => fc.noBias(fc.integer({ min: 0, max }));
const step = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const sometimes = (arbitrary, oneIn) =>
  weighted([oneIn - 1, fc.constant(null)], [1, arbitrary]);

const phone = upTo(2);
const rep = upTo(1);
// An index into whatever there is to choose from when the step runs.
const pick = upTo(11);
const daysAgo = among(0, 0, 0, 0, 1, 1, 2, 3);
const qty = upTo(30);
// The app is killed before this write to storage.
const killAt = sometimes(upTo(2), 10);

const entry = (kind, fields) => step(kind, { phone, killAt, ...fields });
const work = weighted(
  [12, entry('logCall', { pick, daysAgo, qty })],
  [7, entry('editCall', { pick, qty })],
  [3, entry('deleteCall', { pick })],
  [1, entry('restoreCall', { pick })],
  [7, entry('closeDay', { pick, km: upTo(2_000) })],
  [2, entry('addOutlet', { pick })],
  [2, entry('editOutlet', { pick })],
  [2, entry('addExpense', { daysAgo, qty })],
  [1, entry('editExpense', { pick, qty })],
  [1, entry('deleteExpense', { pick })],
  [1, entry('requestLeave', { daysAgo })],
  [1, entry('planDay', { pick, daysAgo })],
  [2, entry('reviseDay', { pick, daysAgo })],
  [2, entry('submitMonth', { daysAgo })],
  [1, entry('resend', { pick })],
  [1, entry('withdraw', { pick })],
);

const FAULTS = ['dropRequest', 'dropReply', 'delay', 'repeat', 'portal'];
const syncOf = (syncing, meanwhile) =>
  step('sync', {
    phone: syncing,
    killAt,
    // What becomes of each request in turn.
    faults: fc.array(sometimes(among(...FAULTS), 2), { maxLength: 2 }),
    // Work done on this phone while a reply is on its way.
    meanwhile: sometimes(meanwhile, 4),
  });
const sync = syncOf(phone, work);

const anyStep = weighted(
  [40, work],
  [24, sync],
  [7, step('passTime', { hours: among(2, 9, 24, 24, 50) })],
  [3, step('deliverDelayed', {})],
  [1, step('drift', { phone, hours: among(-30, -3, 0, 1, 26) })],
  [1, step('endSessions', { rep })],
  [1, step('signOutAndIn', { phone })],
  [4, step('unlock', { rep, pick })],
  [2, step('reprice', { qty })],
  [2, step('changeRate', { pick, daysAgo, qty })],
  [3, step('decide', { pick, decision: among('approved', 'rejected') })],
  [1, step('reassign', { rep, pick })],
  [1, step('moveOutlet', { pick })],
);

export const stories = fc.array(anyStep, { maxLength: 100, size: 'max' });

// Admins' moves are lost with the backup, and with them what phones were allowed to hold.
const stretch = fc.array(
  anyStep.filter(({ kind }) => !['reassign', 'moveOutlet'].includes(kind)),
  { maxLength: 50, size: 'max' },
);
export const storiesWithRestore = fc
  .tuple(stretch, stretch, stretch)
  .map(([first, lost, last]) => [
    ...first,
    { kind: 'backUp' },
    ...lost,
    { kind: 'restore' },
    ...last,
  ]);

// Both phones of one rep work on the same few records over a bad line, and in some stories across a restore.
const eitherPhone = upTo(1);
const rival = kind =>
  step(kind, { phone: eitherPhone, killAt, pick: upTo(1), qty });
const rivalWork = weighted(
  [8, rival('editCall')],
  [2, rival('deleteCall')],
  [1, rival('restoreCall')],
  [2, rival('editOutlet')],
  [2, rival('editExpense')],
  [3, rival('resend')],
  [1, rival('withdraw')],
);
const rivalry = fc.array(
  weighted(
    [12, rivalWork],
    [6, syncOf(eitherPhone, rivalWork)],
    [1, step('deliverDelayed', {})],
  ),
  { maxLength: 25, size: 'max' },
);
const SHARED = [
  ...['logCall', 'logCall', 'addExpense', 'sync'].map(kind => [kind, 0]),
  ['sync', 1],
].map(([kind, index]) => ({
  kind,
  phone: index,
  pick: 0,
  daysAgo: 0,
  qty: 1,
  faults: [],
}));
export const storiesOfRivalEdits = fc
  .tuple(rivalry, rivalry, sometimes(fc.constant('restore'), 5))
  .map(([first, last, kind]) =>
    kind
      ? [...SHARED, { kind: 'backUp' }, ...first, { kind }, ...last]
      : [...SHARED, ...first, ...last],
  );

// A correction takes several steps on one day, which chance alone would seldom line up. An episode is such a
// run, any step of which may be left out or followed by something else.
const decision = among('approved', 'rejected');
const EPISODES = {
  emptied:
    'logCall closeDate sync unlockDate sync deleteCallOn deleteCallOn sync',
  unlocked: 'unlockDate sync logCall sync',
  settled: 'closeDate sync',
  relocked: 'relock sync',
  revised: 'planDay fillPlan submitPlan closeDate sync decidePlan sync',
  resubmitted: 'submitPlan sync',
  takenBack: 'planDay fillPlan submitPlan closeDate sync takeBackPlan',
  onLeave: 'requestLeave closeDate sync decideLeave sync',
  withdrawn: 'requestLeave closeDate sync withdrawLeave logCall sync',
  reportedAs: 'reviseDay closeDate sync decideRevision sync reviseDay sync',
  halfDay: 'logCall reviseDay closeDate sync decideRevision sync',
  unreported: 'reviseDay closeDate sync withdrawRevision cancelRevision sync',
  paidUndecided: 'reviseDay closeDate submitMonth sync decide decideRevision',
  backEarly: 'amendLeave sync',
  paid: 'submitMonth sync decide',
  rerated: 'changeRate removeRate changeRate',
};
const episode = fc
  .record({
    kinds: among(
      ...Object.values(EPISODES),
      EPISODES.revised,
      EPISODES.onLeave,
    ).map(kinds => kinds.split(' ')),
    shared: fc.record({
      phone: among(0, 0, 0, 1, 2),
      daysAgo: among(0, 0, 0, 1, 1, 2),
      workType: among(
        'meeting',
        'meeting',
        'meeting',
        'leave',
        'holiday',
        'field',
      ),
      extraDays: upTo(2),
      km: upTo(2_000),
      pick,
      qty,
      decision,
    }),
    skipped: upTo(24),
    between: fc.array(sometimes(anyStep, 5), { minLength: 8, maxLength: 8 }),
  })
  .map(({ kinds, shared, skipped, between }) =>
    kinds.flatMap((kind, index) =>
      [
        index !== skipped && {
          kind,
          ...shared,
          rep: Number(shared.phone === 2),
          faults: [],
        },
        between[index],
      ].filter(Boolean),
    ),
  );
export const storiesOfCorrections = fc
  .array(episode, { minLength: 4, maxLength: 12, size: 'max' })
  .map(episodes => episodes.flat());
