// Runs the simulation with the safeguard named on the command line taken out.
import { register } from 'node:module';

register('./safeguards.js', import.meta.url, { data: process.argv[2] });
const { simulate } = await import('./simulate.js');
await simulate({ runs: 300, seed: 1, shrink: false });
