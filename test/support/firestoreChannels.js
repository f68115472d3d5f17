import { PORTS } from '../../dev/addresses.js';

/**
 * The Firestore emulator reruns every listener's query on each write, and keeps the listeners of a
 * closed browser context. Returns a function that ends the channels that `context` has opened.
 */
export function trackFirestoreChannels(context) {
  const terminationUrls = new Set();
  context.on('request', (request) => {
    const { origin, port, pathname, searchParams } = new URL(request.url());
    if (Number(port) !== PORTS.firestore || !searchParams.has('SID')) return;
    const [VER, database, SID] = ['VER', 'database', 'SID'].map((name) => searchParams.get(name));
    const query = new URLSearchParams({ VER, database, SID, RID: 0, TYPE: 'terminate' });
    terminationUrls.add(`${origin}${pathname}?${query}`);
  });
  return () => Promise.all([...terminationUrls].map((url) => fetch(url, { method: 'POST' })));
}
