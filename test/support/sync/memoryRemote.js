const MAX_LATENCY_MS = 80;
const LATE_DELIVERY_MS = 20_000;

const cloneJson = (value) => JSON.parse(JSON.stringify(value));
const createOutageError = () =>
  Object.assign(new Error('Network is down'), { code: 'unavailable' });

/**
 * The engine's `remote` for one tab, over a network that `network` controls:
 * `isOnline`, `nextFault` for the next write ('lostReply', 'lateReply' or 'lateRequest'), and
 * `maxRequestLength`, above which a write times out.
 */
export function createMemoryRemote({ server, scheduler, tabProcess, network, userId }) {
  const getLatency = () => scheduler.getRandomInteger(MAX_LATENCY_MS);

  function sendRequest(handleRequest, fault) {
    return new Promise((resolve, reject) => {
      const fail = (error) => tabProcess.schedule(() => reject(error), getLatency());
      if (!network.isOnline || fault === 'lateRequest') fail(createOutageError());
      if (!network.isOnline) return;

      // A request that has left the device arrives even if the device has stopped since.
      scheduler.schedule(
        async () => {
          try {
            const reply = cloneJson(await handleRequest());
            if (fault === 'lostReply' || !network.isOnline) throw createOutageError();
            tabProcess.schedule(
              () => resolve(reply),
              fault === 'lateReply' ? LATE_DELIVERY_MS : getLatency()
            );
          } catch (error) {
            fail(error);
          }
        },
        fault === 'lateRequest' ? LATE_DELIVERY_MS : getLatency()
      );
    });
  }

  function listen(query, { onChange, onError }) {
    let knownRows = null;
    let isStopped = false;
    let isDeliveryScheduled = false;

    function readRows() {
      try {
        if (!network.isOnline) throw createOutageError();
        return server.runQuery(query, userId);
      } catch (error) {
        stop();
        onError(error);
        return null;
      }
    }

    function deliverChanges() {
      isDeliveryScheduled = false;
      const matchingRows = isStopped ? null : readRows();
      if (!matchingRows) return;
      // A small page size also shrinks the listener's limit, so that a short scenario reaches it.
      const limit = query.limit && Math.min(query.limit, 2 * network.pageSize);
      const currentRows = matchingRows.sort((a, b) => b.updatedAt - a.updatedAt).slice(0, limit);
      const isFirst = knownRows === null;
      const rows = currentRows.filter((row) => !knownRows?.includes(row));
      const removedRows = knownRows?.filter(({ id }) => !currentRows.some((row) => row.id === id));
      knownRows = currentRows;
      network.readCount += rows.length;
      if (!isFirst && rows.length + removedRows.length === 0) return;
      onChange({
        rows: cloneJson(rows),
        removedIds: removedRows?.map(({ id }) => id) ?? [],
        isFirst,
        isFull: currentRows.length === limit,
        hasGap: rows.length === limit,
      });
    }

    function scheduleDelivery() {
      if (!isDeliveryScheduled) tabProcess.schedule(deliverChanges, getLatency());
      isDeliveryScheduled = true;
    }

    const unsubscribe = server.subscribe(scheduleDelivery);
    function stop() {
      isStopped = true;
      unsubscribe();
    }
    scheduleDelivery();
    return stop;
  }

  return {
    listen,
    openAccount: () => sendRequest(() => ({ now: scheduler.getNow() })),

    fetchPage: (query, lastId = '') =>
      sendRequest(() => {
        const laterRows = server.runQuery(query, userId).filter(({ id }) => id > lastId);
        const rows = laterRows.sort((a, b) => (a.id < b.id ? -1 : 1)).slice(0, network.pageSize);
        network.readCount += rows.length;
        return {
          rows,
          nextPageToken: rows.length === network.pageSize ? rows.at(-1).id : undefined,
        };
      }),

    async sendChanges(changes) {
      if (JSON.stringify(changes).length > network.maxRequestLength) throw createOutageError();
      const sentChanges = cloneJson(changes);
      const fault = network.nextFault;
      network.nextFault = null;
      network.sentChanges.push(...sentChanges);
      return sendRequest(() => server.applyChanges(sentChanges, userId), fault);
    },
  };
}
