import { readFile } from 'node:fs/promises';
import * as z from 'zod/mini';

import * as operator from '../functions/coaching/operator.js';

const COMMANDS = {
  publish: {
    parameters: ['<file.json>'],
    async run(filePath) {
      // TextDecoder drops the byte order mark that Windows editors write.
      const fields = JSON.parse(new TextDecoder().decode(await readFile(filePath)));
      console.log(`Published webinar ${await operator.publishWebinar(fields)}`);
    },
  },
  remove: {
    parameters: ['<webinar-id>'],
    async run(webinarId) {
      await operator.removeWebinar(webinarId);
      console.log(`Removed webinar ${webinarId}`);
    },
  },
  attendees: {
    parameters: ['<webinar-id>'],
    run: async (webinarId) => console.table(await operator.listAttendees(webinarId)),
  },
  requests: {
    parameters: [],
    run: async () => console.table(await operator.listOpenRequests(), ['id', 'state', 'message']),
  },
  'update-request': {
    parameters: ['<request-id>', '<scheduled|closed>', '[note]'],
    async run(requestId, state, note) {
      await operator.updateCoachRequest(requestId, state, note);
      console.log(`Request ${requestId} is ${state}`);
    },
  },
};

function formatUsage() {
  const lines = Object.entries(COMMANDS).map(([name, { parameters }]) =>
    ['  npm run coaching --', name, ...parameters].join(' ')
  );
  return ['Usage:', ...lines].join('\n');
}

async function runCommand([name, ...commandArguments]) {
  if (!Object.hasOwn(COMMANDS, name)) throw new Error(formatUsage());
  const { parameters, run } = COMMANDS[name];
  const requiredCount = parameters.filter((parameter) => parameter.startsWith('<')).length;
  if (commandArguments.length < requiredCount || commandArguments.length > parameters.length) {
    throw new Error(formatUsage());
  }
  if (!process.env.GOOGLE_CLOUD_PROJECT) {
    throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project.');
  }
  await run(...commandArguments);
}

z.config(z.locales.en());
try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
