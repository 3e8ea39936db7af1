import axios from 'axios';

const DEADLINE_MS = 20_000;
const UPLOAD_DEADLINE_MS = 30 * 60_000;

// `status` is missing when no answer came from our server. `details` is the body of a refusal.
export class ApiError extends Error {
  constructor(message, { status, code, details } = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const notOurServer = () =>
  new ApiError(
    'Something other than the company’s server answered. Check the address, or sign in to the Wi-Fi first.',
    {
      code: 'notOurServer',
    },
  );

const unreachable = timedOut =>
  timedOut
    ? new ApiError(
        'The server took too long to answer. Try again with a better signal.',
        { code: 'timeout' },
      )
    : new ApiError('The server could not be reached. Check your connection.', {
        code: 'unreachable',
      });

function bodyOf({ status, data }) {
  const isJson = typeof data === 'object' && data !== null;
  if (status === 200 && isJson) return data;
  if (isJson && data.code && data.message)
    throw new ApiError(data.message, {
      status,
      code: data.code,
      details: data,
    });
  if (status >= 500)
    throw new ApiError('The server is in trouble. Try again soon.', {
      status,
      code: 'serverTrouble',
    });
  throw notOurServer();
}

// `device.adapter` and `device.deadlineMs` let a test stand in for the network.
// `renew(api)` resolves to a fresh token, and `onExpired(error)` is called when it is refused.
export function createClient({
  server,
  device,
  token: firstToken,
  renew,
  onExpired,
}) {
  const http = axios.create({
    baseURL: server,
    adapter: device.adapter,
    validateStatus: null,
    proxy: false,
  });
  let token = firstToken;
  let renewing = null;

  // axios's own timeout means different things on each platform.
  async function send({
    deadlineMs = device.deadlineMs ?? DEADLINE_MS,
    ...config
  }) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), deadlineMs);
    let response;
    try {
      response = await http.request({ ...config, signal: controller.signal });
    } catch {
      throw unreachable(controller.signal.aborted);
    } finally {
      clearTimeout(timer);
    }
    return bodyOf(response);
  }

  async function renewToken() {
    try {
      token = await renew(api);
    } catch (error) {
      if (error.status === 401) await onExpired(error);
      throw error;
    } finally {
      renewing = null;
    }
  }

  // Runs `work(headers)`, and once more with a new token if it fails with a 401.
  async function authorized(work) {
    const attempt = () => work({ Authorization: `Bearer ${token}` });
    if (token) {
      try {
        return await attempt();
      } catch (error) {
        if (error.status !== 401) throw error;
      }
    }
    await (renewing ??= Promise.resolve().then(renewToken));
    return attempt().catch(async error => {
      if (error.status === 401) await onExpired(error);
      throw error;
    });
  }

  const request = config =>
    authorized(headers =>
      send({ ...config, headers: { ...config.headers, ...headers } }),
    );
  const withBody =
    method =>
    (url, data = {}, options) =>
      request({ ...options, method, url, data });

  const api = {
    authorized,
    urlOf: (url, params) => http.getUri({ url, params }),
    // For the routes that need no sign-in.
    open: (method, url, data, options) =>
      send({ ...options, method, url, data }),
    get: (url, params) => request({ url, params }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: url => request({ method: 'delete', url }),
    // `file` is what device.files.pickFile gave; `onProgress` gets a fraction from 0 to 1.
    upload: (url, file, { params, onProgress } = {}) =>
      request({
        method: 'post',
        url,
        params,
        data: file.body,
        headers: { 'Content-Type': 'application/octet-stream' },
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
        deadlineMs: UPLOAD_DEADLINE_MS,
      }),
  };
  return api;
}
