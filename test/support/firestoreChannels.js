import { getServiceUrl } from '../../dev/addresses.js';

// The request that the Firestore SDK sends when it closes a channel itself.
function getTerminationUrl(requestUrl) {
  const { pathname, searchParams } = new URL(requestUrl);
  if (!pathname.endsWith('/Listen/channel') || !searchParams.has('SID')) return null;

  const query = new URLSearchParams({ TYPE: 'terminate', RID: '0' });
  for (const name of ['VER', 'database', 'SID']) query.set(name, searchParams.get(name));
  return `${getServiceUrl('firestore')}${pathname}?${query}`;
}

/**
 * The emulator keeps serving the listeners of a page that was reloaded or closed, and each one
 * slows every later write. Returns a function that closes the channels opened so far.
 */
export function trackFirestoreChannels(pageOrContext) {
  const terminationUrls = new Set();
  pageOrContext.on('request', (request) => {
    const terminationUrl = getTerminationUrl(request.url());
    if (terminationUrl) terminationUrls.add(terminationUrl);
  });

  return async function closeChannels() {
    await Promise.all([...terminationUrls].map((url) => fetch(url, { method: 'POST' })));
    terminationUrls.clear();
  };
}
