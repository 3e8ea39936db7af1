// A phone's line to the server, as an axios adapter that loses, delays and repeats what it carries.
import axios from 'axios';

const deliver = axios.getAdapter('http');
const lost = () => Promise.reject(new Error('No signal'));

export function faultyLine(delayed) {
  const handlers = {
    dropRequest: lost,
    dropReply: config => deliver(config).then(lost),
    delay(config) {
      delayed.push(config);
      return lost();
    },
    repeat(config) {
      delayed.push(config);
      return Promise.all([deliver(config), deliver(config)]).then(
        replies => replies[1],
      );
    },
    portal: config => ({
      status: 200,
      data: '<h1>Wi-Fi</h1>',
      headers: {},
      config,
    }),
  };
  const line = {
    faults: [],
    beforeReply: null,
    // The statuses of 500 and above that the server gave.
    troubles: [],
    async adapter(config) {
      const reply = await (handlers[line.faults.shift()] ?? deliver)(config);
      if (reply.status >= 500) line.troubles.push(config.url);
      if (reply.status === 200 && config.url.startsWith('/sync/')) {
        const { beforeReply } = line;
        line.beforeReply = null;
        await beforeReply?.();
      }
      return reply;
    },
  };
  return line;
}

// Newest first, so that old requests land on top of later ones.
export async function deliverDelayed(delayed) {
  for (const config of delayed.splice(0).reverse()) await deliver(config);
}
