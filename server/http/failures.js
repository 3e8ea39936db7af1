import { busy, conflict, invalid, Refusal, tooLarge } from '../errors.js';

const DUPLICATES = {
  users_email_key: 'Another user already has this e-mail',
  users_employee_code: 'Another user already has this employee code',
  territories_name: 'Another territory already has this name',
  route_areas_name: 'Two areas of a territory cannot share a name',
  products_code: 'Another product already has this code',
  products_name: 'Another product already has this name and pack size',
};

const LOCK_DEADLINE = '55P03';

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const kB = request.routeOptions.bodyLimit / 1024;
    const limit = kB < 1024 ? `${kB} kB` : `${Math.round(kB / 1024)} MB`;
    return tooLarge(`This is larger than the limit of ${limit}`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500)
    return invalid(error.message);
  if (error.code === '23505')
    return conflict(DUPLICATES[error.constraint] ?? 'This already exists');
  if (error.code === '23503')
    return invalid('This names something that does not exist');
  if (error.code === LOCK_DEADLINE) return busy();
  return null;
}

// For a request that Node could not read as HTTP, so that there is no reply object.
export function replyToUnreadable(error, socket) {
  const body = JSON.stringify({
    code: 'invalid',
    message: `The request could not be read: ${error.message}`,
  });
  if (socket.writable)
    socket.write(
      `HTTP/1.1 400 Bad Request\r\nContent-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}\r\nConnection: close\r\n\r\n${body}`,
    );
  socket.destroy();
}

// Anything that is not the caller's fault is a 5xx, so that phones keep their work and their session.
export function replyToFailure(error, request, reply) {
  const refusal = asRefusal(error, request);
  reply.type('application/json');
  // Fastify would hang up on a client that is still sending, which then never reads the refusal.
  reply.removeHeader('connection');
  if (refusal) {
    const { status, code, message, details } = refusal;
    return reply.code(status).send({ ...details, code, message });
  }
  // A database error's detail can quote a whole row.
  request.log.error(
    { route: request.routeOptions.url, code: error.code },
    error.stack,
  );
  return reply.code(500).send({
    code: 'serverTrouble',
    message: 'The server could not do this just now. Try again.',
  });
}
