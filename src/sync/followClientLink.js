import { followWholeFeeds } from './followWholeFeeds';

// Rules hide trashed tasks from clients, so their queries must exclude them.
function listClientFeeds({ projectId }) {
  const where = [
    ['projectId', '==', projectId],
    ['deletedAt', '==', null],
  ];
  return [
    { entity: 'project', id: projectId },
    { entity: 'task', where },
  ];
}

/** Mirrors a client link's project into a read-only `engine`. Returns a function that stops it. */
export function followClientLink(link, { config, engine, onConnected, onClosed }) {
  async function start() {
    const { createClientBackend } = await import('../services/firebase/backend');
    const remote = await createClientBackend(config, link.token);
    onConnected(remote);
    const stopFeeds = followWholeFeeds(listClientFeeds(link), {
      remote,
      copy: engine.view,
      onCurrent: () => engine.status.setState({ isCurrent: true }),
      onOnlineChange: (isOnline) => engine.status.setState({ isOnline }),
      onError: onClosed,
    });
    return () => {
      stopFeeds();
      remote.close();
    };
  }

  const started = start().catch((error) => void onClosed(error));
  return () => void started.then((stop) => stop?.());
}
