// Safeguards to take out, each as the file, the text that is the safeguard, and what replaces it.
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
    'server/sync/batch.js',
    'before && rev <= before.rev',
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
