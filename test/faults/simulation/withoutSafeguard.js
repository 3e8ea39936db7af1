// Runs the simulation with the safeguard named on the command line taken out.
import { register } from 'node:module';
import { SAFEGUARDS } from './safeguards.js';
import * as kinds from './stories.js';

register('./safeguards.js', import.meta.url, { data: process.argv[2] });
const { simulate } = await import('./simulate.js');
const stories = kinds[SAFEGUARDS[process.argv[2]][3]];
await simulate({ stories, runs: 300, seed: 1, shrink: false });
