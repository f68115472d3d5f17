import * as z from 'zod/mini';

import { COLUMN_FIELDS, DATE_ORDERS } from '../../domain/import/choices.js';
import { createTextSchema, idSchema } from '../../domain/schemas.js';
import { QUADRANTS } from '../../domain/tasks/quadrants.js';

const MAX_FILE_NAME_LENGTH = 1000;
const MAX_EXPORTED_PROJECT_COUNT = 1000;

const quadrantSchema = z.literal(QUADRANTS);
const createChoicesSchema = (shape) =>
  z._default(z.array(z.object({ name: z.string(), ...shape })), []);

const readOptionsSchema = z.object({
  dateOrder: z.optional(z.enum(DATE_ORDERS)),
  hasHeader: z.optional(z.boolean()),
  columns: createChoicesSchema({ field: z.enum(COLUMN_FIELDS) }),
});
const fileInput = z.object({
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
  base64: z.string(),
  readOptions: z._default(readOptionsSchema, {}),
});
const importFileInput = z.extend(fileInput, {
  teamId: idSchema,
  priorities: createChoicesSchema({ quadrant: quadrantSchema }),
  people: createChoicesSchema({ memberId: z.nullable(idSchema) }),
});
const linesInput = z.object({
  projectId: idSchema,
  pasteId: idSchema,
  text: z.string(),
  quadrant: quadrantSchema,
});
// Without `taskIds`, every task of the projects is exported.
const csvInput = z.object({
  projectIds: z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_EXPORTED_PROJECT_COUNT)),
  taskIds: z.nullish(z.array(idSchema)),
});

// The parsers load on first use, so that they add nothing to other operations' cold starts.
const loadImports = () => import('./importOperations.js');
const loadExports = () => import('./exportOperations.js');

function defineOperation(input, loadModule, functionName) {
  return { input, run: async (...parameters) => (await loadModule())[functionName](...parameters) };
}

export function createTransferFeature() {
  return {
    operations: {
      'transfer.previewFile': defineOperation(fileInput, loadImports, 'previewFile'),
      'transfer.importFile': defineOperation(importFileInput, loadImports, 'importFile'),
      'transfer.importLines': defineOperation(linesInput, loadImports, 'importLines'),
      'transfer.exportAccount': defineOperation(z.object({}), loadExports, 'exportAccount'),
      'transfer.exportProject': defineOperation(
        z.object({ projectId: idSchema }),
        loadExports,
        'exportProject'
      ),
      'transfer.exportCsv': defineOperation(csvInput, loadExports, 'exportCsv'),
    },
  };
}
