import fc from 'fast-check';
import { play } from './play.js';
import { stories as anyStories } from './stories.js';
import { openServer } from './world.js';

// Changing a rate looks at every rep, so a server that has seen many runs is replaced.
const RUNS_PER_SERVER = 50;

// Rejects with the story that failed. Resolves to counts of what happened.
export async function simulate({
  runs,
  seed,
  stories = anyStories,
  shrink = true,
  onProgress,
}) {
  const counts = { runs: 0 };
  const tally = name => (counts[name] = (counts[name] ?? 0) + 1);
  let server = await openServer();
  const property = fc.asyncProperty(stories, async story => {
    if (tally('runs') % RUNS_PER_SERVER === 0) {
      onProgress?.(counts);
      await server.stop();
      server = await openServer();
    }
    await play(server, story, tally);
  });
  try {
    await fc.assert(property, {
      numRuns: runs,
      seed,
      endOnFailure: !shrink,
      unbiased: true,
      includeErrorInReport: true,
    });
  } finally {
    await server.stop();
  }
  return counts;
}
