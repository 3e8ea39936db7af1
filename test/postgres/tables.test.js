import { usePlainOwner } from './logins.js';

await usePlainOwner();
await import('../faults/tables.test.js');
