import { readFileSync } from 'node:fs';
import { createBridge } from './createBridge.js';

function requireVariable(name) {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is required.`);
  return value;
}

function readTlsOptions() {
  if (!process.env.BRIDGE_TLS_CERT) return undefined;
  return {
    cert: readFileSync(process.env.BRIDGE_TLS_CERT),
    key: readFileSync(requireVariable('BRIDGE_TLS_KEY')),
  };
}

const host = process.env.BRIDGE_HOST ?? '127.0.0.1';
const port = Number(process.env.BRIDGE_PORT ?? 2525);

createBridge({
  functionsUrl: requireVariable('FUNCTIONS_URL'),
  bridgeSecret: requireVariable('BRIDGE_SECRET'),
  tls: readTlsOptions(),
}).listen(port, host, () => console.log(`Mail bridge listening on ${host}:${port}`));
