import { once } from 'node:events';
import { connect } from 'node:net';

import { LOOPBACK_HOST } from '../addresses.js';
import { SetupError } from './setupError.js';

export async function isPortInUse(port) {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function requireFreePorts(services) {
  for (const { name, ports } of services) {
    for (const port of ports) {
      if (await isPortInUse(port)) {
        throw new SetupError(`Port ${port} (${name}) is in use. Stop the process that holds it.`);
      }
    }
  }
}
