import { postWebhook } from './postWebhook.js';

const WEBHOOK_URL = 'https://chat.example.test/hooks/1';
const PUBLIC_ADDRESS = '93.184.215.14';

/** An in-memory network: no test here opens a socket. */
function createNetwork({ addresses = [PUBLIC_ADDRESS], response = { status: 200 } } = {}) {
  return {
    resolveHost: jest.fn(async () => addresses),
    sendRequest: jest.fn(async () => response),
  };
}

async function expectBlocked(url, network) {
  expect(await postWebhook(url, {}, network)).toEqual({ outcome: 'blocked' });
  expect(network.sendRequest).not.toHaveBeenCalled();
}

describe('postWebhook', () => {
  test('resolves the host once and sends to the address that it checked', async () => {
    const network = createNetwork();
    expect(await postWebhook(WEBHOOK_URL, { text: 'Hi' }, network)).toEqual({
      outcome: 'delivered',
    });
    expect(network.resolveHost.mock.calls).toEqual([['chat.example.test']]);
    expect(network.sendRequest.mock.calls).toMatchObject([
      [{ address: PUBLIC_ADDRESS, body: '{"text":"Hi"}' }],
    ]);
  });

  test.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.1.1',
    '172.16.0.1',
    '192.168.1.1',
    '::1',
    '::7f00:1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'fd00::1',
    'fe80::1',
  ])('blocks a host that also resolves to %s', (address) =>
    expectBlocked(WEBHOOK_URL, createNetwork({ addresses: [PUBLIC_ADDRESS, address] }))
  );

  test.each([
    'https://10.0.0.1/hook',
    'https://2130706433/hook',
    'https://0x7f.1/hook',
    'https://[::ffff:127.0.0.1]/hook',
    'http://chat.example.test/hook',
    'https://user:password@chat.example.test/hook',
    'https://%/hook',
  ])('blocks %s', (url) => expectBlocked(url, createNetwork()));

  test('treats a redirect as a rejection', async () => {
    const network = createNetwork({ response: { status: 307 } });
    expect(await postWebhook(WEBHOOK_URL, {}, network)).toEqual({ outcome: 'rejected' });
    expect(network.sendRequest).toHaveBeenCalledTimes(1);
  });

  test('reports the Retry-After of a 429', async () => {
    const network = createNetwork({ response: { status: 429, retryAfter: '30' } });
    expect(await postWebhook(WEBHOOK_URL, {}, network)).toEqual({
      outcome: 'unreachable',
      retryAfterMs: 30_000,
    });
  });

  test('reports a resolver failure as unreachable', async () => {
    const network = {
      ...createNetwork(),
      resolveHost: () => Promise.reject(new Error('ENOTFOUND')),
    };
    expect(await postWebhook(WEBHOOK_URL, {}, network)).toMatchObject({ outcome: 'unreachable' });
  });
});
