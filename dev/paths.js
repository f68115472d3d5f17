import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');
export const FILE_DIRECTORY = path.join(DATA_DIRECTORY, 'files');
