import { generateCompany } from '../../server/demo/company.js';
import { ADMIN, PASSWORD, startServer } from './server.js';

// A test server with the demo company. Users are admin@, manager1@… and rep1@…example.com, with PASSWORD.
export async function startDemoServer({ now, port, ...size } = {}) {
  const server = await startServer({ now, port, admin: false });
  await generateCompany(server.database, { password: PASSWORD, ...size });
  server.admin = await server.signIn(ADMIN.email);
  return server;
}
