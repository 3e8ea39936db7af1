import { usePlainOwner } from './logins.js';

await usePlainOwner();
await import('../faults/upgrade.test.js');
