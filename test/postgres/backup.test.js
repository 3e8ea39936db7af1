import { usePlainOwner } from './logins.js';

await usePlainOwner();
await import('../faults/backup.test.js');
