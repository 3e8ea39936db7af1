import { usePlainOwner } from './logins.js';

await usePlainOwner();
await import('../faults/restoredAccess.test.js');
