import { exportApp } from '../../dev/launcher/expo.js';
import { SetupError } from '../../dev/launcher/setupError.js';
import { findDevelopmentCode } from './findDevelopmentCode.js';
import { writeServiceWorker } from './serviceWorker.js';

/** Exports the production entry. `settings` holds the EXPO_PUBLIC_ variables. */
export async function buildApp({ platform, outputDirectory, settings }) {
  await exportApp({ projectDirectory: '.', platform, outputDirectory, env: settings });
  await writeServiceWorker(outputDirectory);

  const findings = await findDevelopmentCode(outputDirectory, settings);
  if (findings.length > 0) {
    const lines = findings.map(({ file, marker }) => `${file} contains "${marker}"`);
    throw new SetupError(`The build includes development code:\n${lines.join('\n')}`);
  }
}
