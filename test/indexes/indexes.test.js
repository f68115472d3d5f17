// The emulator runs any query without an index; hosted Firestore does not.
import { readdirSync, readFileSync } from 'node:fs';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { QUERIES_BY_FILE } from './queryShapes.js';

// The capture groups hold the field's name, where it is a literal.
const INDEXED_CLAUSE =
  /where\((?:'(\w+)'|\w+), '(?:[<>]=?|!=|not-in)'|orderBy(?:\(|: \[?)(?:'(\w+)')?|collectionGroup\(/g;
const EQUALITY_CLAUSE = /where\('(\w+)', '(?:==|in|array-contains)'/g;
const CHAIN_BOUNDARY = /;|\.collection\(/;
const COMMENT = /\/\*[\s\S]*?\*\/|^\s*\/\/.*/gm;

const sourceFiles = ['src', 'functions']
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`)
  )
  .filter(
    (file) => file.endsWith('.js') && !/\.test\.js$|^functions\/(lib|node_modules)\//.test(file)
  );

const readCode = (file) => readFileSync(file, 'utf8').replace(COMMENT, '');

function hasSingleFieldIndex({ collection, scope }, field) {
  const override = fieldOverrides.find(
    (item) => item.collectionGroup === collection && item.fieldPath === field
  );
  return override
    ? override.indexes.some(({ queryScope }) => queryScope === scope)
    : scope === 'COLLECTION';
}

function hasIndex(query) {
  const fields = [...query.equalFields, ...query.orderedFields];
  if (fields.length === 1) return hasSingleFieldIndex(query, fields[0]);
  return indexes.some(
    (index) =>
      index.collectionGroup === query.collection &&
      index.queryScope === query.scope &&
      index.fields.map(({ fieldPath }) => fieldPath).join() === fields.join()
  );
}

test('every listed query has an index', () => {
  expect(
    Object.values(QUERIES_BY_FILE)
      .flat()
      .filter((query) => !hasIndex(query))
  ).toEqual([]);
});

test('every range, order and collection group in the source is listed', () => {
  const unlistedClauses = sourceFiles.flatMap((file) => {
    const listedFields = QUERIES_BY_FILE[file]?.flatMap((query) => query.orderedFields);
    const isListed = (field) => listedFields && (!field || listedFields.includes(field));
    return [...readCode(file).matchAll(INDEXED_CLAUSE)]
      .filter((match) => !isListed(match[1] ?? match[2]))
      .map(([clause]) => `${file}: ${clause}`);
  });

  expect(unlistedClauses).toEqual([]);
});

test('every equality filter that is chained to a range or an order is listed', () => {
  const unlistedClauses = Object.entries(QUERIES_BY_FILE).flatMap(([file, queries]) =>
    readCode(file)
      .split(CHAIN_BOUNDARY)
      .filter((chain) => chain.match(INDEXED_CLAUSE))
      .flatMap((chain) => [...chain.matchAll(EQUALITY_CLAUSE)])
      .filter(([, field]) => !queries.some((query) => query.equalFields.includes(field)))
      .map(([clause]) => `${file}: ${clause}`)
  );

  expect(unlistedClauses).toEqual([]);
});

test('the indexes that devices sync by list the latest update first', () => {
  const fields = indexes
    .flatMap((index) => index.fields)
    .filter(({ fieldPath }) => fieldPath === 'updatedAt');

  expect(new Set(fields.map(({ order }) => order))).toEqual(new Set(['DESCENDING']));
});

test('no equality filter is on a field that is exempt from indexing', () => {
  const code = sourceFiles.map(readCode).join('\n');
  const exemptFields = fieldOverrides
    .filter((item) => item.indexes.length === 0)
    .map((item) => item.fieldPath);

  expect(exemptFields.filter((field) => code.includes(`'${field}', '=='`))).toEqual([]);
});
