import { createSimulation } from '../../test/support/sync/createSimulation';
import { withUploads } from './withUploads';

test('losing a project clears the cached copies of files', async () => {
  const simulation = createSimulation();
  const clearFileCache = jest.fn();
  const storage = { list: async () => [] };
  const engine = withUploads(await simulation.addDevice('ben').openTab(), {
    storage,
    clearFileCache,
  });
  await simulation.settle();
  simulation.server.setRole('alpha', 'ben', null);
  await simulation.settle();
  await simulation.scheduler.runUntilSettled(engine.close());

  expect(clearFileCache).toHaveBeenCalledTimes(1);
});
