import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');
const RETRYABLE_STATUSES = [408, 429];

function isPublicAddress(address) {
  const parsed = ipaddr.process(address);
  if (parsed.kind() === 'ipv6' && !parsed.match(GLOBAL_IPV6_RANGE)) return false;
  return parsed.range() === 'unicast';
}

async function resolveAddresses(url, network) {
  const hostname = url.hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(hostname) ? [hostname] : network.resolveHost(hostname);
}

function classifyResponse({ status, retryAfter }) {
  if (status >= 200 && status < 300) return { outcome: 'delivered' };
  if (status < 500 && !RETRYABLE_STATUSES.includes(status)) return { outcome: 'rejected' };
  return { outcome: 'unreachable', retryAfterMs: Number(retryAfter) * 1000 || 0 };
}

/**
 * Posts `payload` to `webhookUrl` if it is HTTPS and all of its host's addresses are public. The
 * request goes to the address that was checked, so DNS cannot change in between, and a redirect
 * counts as a rejection.
 *
 * `network` is `{ resolveHost(hostname), sendRequest({ url, address, body }) }`. The `outcome` is
 * 'delivered', 'blocked', 'rejected' or 'unreachable'; only the last is worth a retry.
 */
export async function postWebhook(webhookUrl, payload, network) {
  const url = URL.canParse(webhookUrl) ? new URL(webhookUrl) : undefined;
  if (url?.protocol !== 'https:' || url.username || url.password) return { outcome: 'blocked' };

  try {
    const addresses = await resolveAddresses(url, network);
    if (addresses.length === 0 || !addresses.every(isPublicAddress)) return { outcome: 'blocked' };
    const body = JSON.stringify(payload);
    return classifyResponse(await network.sendRequest({ url, address: addresses[0], body }));
  } catch {
    return { outcome: 'unreachable', retryAfterMs: 0 };
  }
}
