// A line of JSON for each request. Queries, headers and bodies are left out, since they hold secrets.
export function logRequests(app, write) {
  app.addHook('onRequest', (request, { raw: response }, done) => {
    const began = performance.now();
    const { method, ip } = request;
    const [path] = request.url.split('?');
    response.once('close', () => {
      // A client that left before the end has no status.
      const status = response.writableFinished ? response.statusCode : null;
      const isRoutine = path === '/health' || path.startsWith('/app/');
      if (isRoutine && status < 400) return;
      const line = {
        time: new Date().toISOString(),
        method,
        path,
        status,
        ms: Math.round(performance.now() - began),
        userId: request.user?.id,
        ip,
      };
      write(`${JSON.stringify(line)}\n`);
    });
    done();
  });
}
