import { readFileSync } from 'node:fs';
import { env } from 'node:process';

import { createBridge } from './createBridge.js';

function requireVariable(name) {
  const value = env[name];
  if (!value) throw new Error(`Environment variable ${name} is required.`);
  return value;
}

function readTlsOptions() {
  if (!env.BRIDGE_TLS_CERT) return undefined;
  return {
    cert: readFileSync(env.BRIDGE_TLS_CERT),
    key: readFileSync(requireVariable('BRIDGE_TLS_KEY')),
  };
}

const host = env.BRIDGE_HOST ?? '127.0.0.1';
const port = Number(env.BRIDGE_PORT ?? 2525);

createBridge({
  functionsUrl: requireVariable('FUNCTIONS_URL'),
  bridgeSecret: requireVariable('BRIDGE_SECRET'),
  tls: readTlsOptions(),
}).listen(port, host, () => console.log(`Mail bridge listening on ${host}:${port}`));
