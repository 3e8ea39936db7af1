// Safeguards to take out, each as the file, the text that is the safeguard, what replaces it,
// and the stories to play if not the usual ones.
export const SAFEGUARDS = {
  'only an unchanged record is cleared by its ok': [
    'src/Controller/Sync/pushUnsent.js',
    'records.outbox[entity]?.[id] !== sent',
    'false',
  ],
  'saved is shown only after the write': [
    'src/Controller/Sync/workspace.js',
    'await storage.setMany(values)',
    'storage.setMany(values).catch(() => {})',
  ],
  'a reset drops the rows that are no longer the rep’s': [
    'src/Controller/Sync/pullChanges.js',
    'reset ? records.rows : {}',
    '{}',
  ],
  'a lower revision never overwrites a higher': [
    'server/sync/revisions.js',
    'rev <= stored.rev',
    'false',
    'storiesOfRivalEdits',
  ],
  'an edit never overwrites one that its phone had not seen': [
    'server/sync/revisions.js',
    'baseRev < stored.rev',
    'false',
    'storiesOfRivalEdits',
  ],
  'a phone never conflicts with its own unanswered edit': [
    'server/sync/revisions.js',
    'run === runOf(baseRev)',
    'false',
  ],
  'an adjustment leaves out what was already paid': [
    'domain/expenses/expenses.js',
    '-line.amount',
    '0',
  ],
};

// A module loader hook: the files on disk stay as they are.
let removed;
export const initialize = name => (removed = SAFEGUARDS[name]);

export async function load(url, context, next) {
  const [file, safeguard, replacement] = removed;
  const module = await next(url, context);
  if (!url.endsWith(`/${file}`)) return module;
  const source = String(module.source);
  if (!source.includes(safeguard))
    throw new Error(`${file} no longer has: ${safeguard}`);
  return { ...module, source: source.replace(safeguard, replacement) };
}
