import { usePlainOwner } from './logins.js';

await usePlainOwner();
await import('../server/folding.test.js');
