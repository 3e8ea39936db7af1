import { usePlainOwner } from './logins.js';

await usePlainOwner();
await import('../faults/sessions.test.js');
