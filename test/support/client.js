import assert from 'node:assert/strict';

// An HTTP client. `request` resolves to {status, body, headers}; the verbs demand a 200 and give the body.
export function clientFor(url, session = {}, credentials) {
  async function send(method, path, body, headers) {
    const isJson =
      body !== undefined &&
      typeof body !== 'string' &&
      !(body instanceof Uint8Array);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(body !== undefined && {
          'content-type': isJson ? 'application/json' : 'text/csv',
        }),
        ...(session.token && { authorization: `Bearer ${session.token}` }),
        ...headers,
      },
    });
    const json = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (json ? response.json() : response.text()),
    };
  }

  // Tests move the clock by days, so an expired token is renewed as the app would renew it.
  async function request(...given) {
    const first = await send(...given);
    if (first.status !== 401 || !session.refreshToken) return first;
    const renewed = await send('POST', '/auth/refresh', {
      refreshToken: session.refreshToken,
    });
    if (renewed.status !== 200) return first;
    Object.assign(session, renewed.body);
    return send(...given);
  }

  const verb =
    method =>
    async (path, ...rest) => {
      const { status, body } = await request(method, path, ...rest);
      assert.equal(
        status,
        200,
        `${method} ${path} answered ${status}: ${body.message}`,
      );
      return body;
    };

  const client = {
    session,
    user: session.user,
    id: session.user?.id,
    request,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
    signIn: async given =>
      clientFor(url, await client.post('/auth/login', given), given),
    async signInAgain() {
      const { status, body } = await send('POST', '/auth/login', credentials);
      if (status === 200) Object.assign(session, body);
    },
    pull: (query = {}) =>
      client.get(`/sync/pull?${new URLSearchParams(query)}`),
    push: async lists => (await client.post('/sync/push', lists)).results,
    async pushOk(lists) {
      const refused = (await client.push(lists)).filter(
        result => result.status !== 'ok',
      );
      assert.deepEqual(refused, []);
    },
  };
  return client;
}
