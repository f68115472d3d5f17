import { lookup } from 'node:dns/promises';
import https from 'node:https';

const REQUEST_TIMEOUT_MS = 10_000;

/** The `network` of `postWebhook` in production. */
export const httpsNetwork = {
  async resolveHost(hostname) {
    const results = await lookup(hostname, { all: true, order: 'ipv4first' });
    return results.map(({ address }) => address);
  },

  sendRequest({ url, address, body }) {
    const options = {
      method: 'POST',
      // The socket connects to `address`. SNI and the certificate check use the Host header.
      hostname: address,
      headers: { Host: url.host, 'Content-Type': 'application/json' },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    };
    return new Promise((resolve, reject) => {
      const request = https.request(url, options, (response) => {
        resolve({ status: response.statusCode, retryAfter: response.headers['retry-after'] });
        response.destroy();
      });
      request.on('error', reject).end(body);
    });
  },
};
