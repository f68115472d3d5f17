// Firebase uploads only functions/, so domain/ is bundled into functions/lib/.
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT_DIRECTORY } from '../dev/paths.js';

const functionsDirectory = path.join(ROOT_DIRECTORY, 'functions');
const outputDirectory = path.join(functionsDirectory, 'lib');
const manifest = JSON.parse(await readFile(path.join(functionsDirectory, 'package.json'), 'utf8'));

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [path.join(functionsDirectory, 'index.js')],
  outdir: outputDirectory,
  bundle: true,
  // Keeps each `import()` lazy, which shortens cold starts.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node22',
  // Cloud Functions installs these. Packages that only domain/ imports are bundled with it.
  external: Object.keys(manifest.dependencies),
  logLevel: 'info',
});
