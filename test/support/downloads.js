export const SLIDE = 'slide '.repeat(20000);

// An HTTP handler with one good download and each way that one goes wrong.
export function serveDownloads({ url, headers }, reply) {
  const slideHeaders = {
    'Content-Type': 'image/png',
    'Content-Length': SLIDE.length,
  };
  if (headers.authorization !== 'Bearer token') {
    reply.writeHead(401).end(JSON.stringify({ message: 'Sign in again' }));
  } else if (url === '/slide') {
    reply.writeHead(200, slideHeaders).end(SLIDE);
  } else if (url === '/broken') {
    reply.writeHead(200, slideHeaders).write('slide', () => reply.destroy());
  } else if (url === '/portal') {
    reply.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Wi-Fi</h1>');
  } else {
    reply.writeHead(404).end();
  }
}
