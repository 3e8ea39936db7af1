// Stands between a browser and the server. `relay.cut` drops every connection, as a lost signal
// does, and `relay.rewrite[path]` changes the text that is served at a path. `relay.answered` lists the addresses.
import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { text } from 'node:stream/consumers';

export async function startRelay(target) {
  const relay = { cut: false, rewrite: {}, answered: [] };

  async function answer(reply, upstream, rewrite) {
    const { statusCode, headers } = upstream;
    if (!rewrite) return upstream.pipe(reply.writeHead(statusCode, headers));
    delete headers['content-length'];
    delete headers.etag;
    reply.writeHead(statusCode, headers).end(rewrite(await text(upstream)));
  }

  const server = createServer((request, reply) => {
    const drop = () => request.socket.destroy();
    if (relay.cut) return drop();
    reply.on('finish', () => relay.answered.push(request.url));
    const url = new URL(request.url, target);
    const rewrite = relay.rewrite[url.pathname];
    // With no other header, the reply is neither compressed nor a 304.
    const headers = rewrite ? {} : request.headers;
    const sent = forward(url, { method: request.method, headers }, upstream =>
      answer(reply, upstream, rewrite),
    );
    request.pipe(sent.on('error', drop));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(relay, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
