import {
  collection,
  collectionGroup,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { getCollection, getDocumentPath } from '../../../domain/changes/paths';
import { toRow } from '../../../domain/rows';
import { createServiceError, throwServiceError } from './errors';

// The first page is small, so that a new device shows the top of the matrix early.
const FIRST_PAGE_SIZE = 200;
const PAGE_SIZE = 1000;
// Without this, a query whose cached result proves right would never report that it is current.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export const readSnapshotRow = (snapshot) => toRow(snapshot.id, snapshot.data());

function getSource(db, { path, entity }) {
  if (path) return collection(db, path);
  const { name, isUnderTask } = getCollection(entity);
  return isUnderTask ? collectionGroup(db, name) : collection(db, name);
}

/** `description` is `{ entity | path, where, updatedAfter, orderBy, limit }`. */
function buildQuery(db, description) {
  const constraints = (description.where ?? []).map((filter) => where(...filter));
  if (description.updatedAfter) {
    constraints.push(where('updatedAt', '>', Timestamp.fromMillis(description.updatedAfter)));
    constraints.push(orderBy('updatedAt', 'desc'));
  }
  if (description.orderBy) constraints.push(orderBy(...[description.orderBy].flat()));
  if (description.limit) constraints.push(limit(description.limit));
  return query(getSource(db, description), ...constraints);
}

export async function fetchPage(db, description, pageToken) {
  const pageSize = pageToken ? PAGE_SIZE : FIRST_PAGE_SIZE;
  const firstPage = buildQuery(db, { ...description, limit: pageSize });
  const page = pageToken ? query(firstPage, startAfter(pageToken)) : firstPage;
  const { docs } = await getDocsFromServer(page).catch(throwServiceError);
  return {
    rows: docs.map(readSnapshotRow),
    nextPageToken: docs.length === pageSize ? docs.at(-1) : undefined,
  };
}

function listenToDocument(db, description, { onChange, onError, onOnlineChange }) {
  let isFirst = true;
  function handleSnapshot(snapshot) {
    onOnlineChange?.(!snapshot.metadata.fromCache);
    if (snapshot.metadata.fromCache) {
      // Listeners raise no error in an outage, so the profile's listener stands for the rest.
      // A first snapshot of a cached document precedes the server's answer, and is no outage.
      if (description.entity === 'user' && !(isFirst && snapshot.exists()))
        onError({ code: 'unavailable', message: 'Listener is offline' });
      return;
    }
    const row = readSnapshotRow(snapshot);
    const change = { rows: row ? [row] : [], removedIds: row ? [] : [snapshot.id], isFirst };
    isFirst = false;
    onChange(change);
  }
  const reference = doc(db, getDocumentPath(description.entity, description));
  return onSnapshot(reference, LISTEN_OPTIONS, handleSnapshot, onError);
}

function listenToQuery(db, description, { onChange, onError }) {
  let isFirst = true;
  function handleSnapshot(snapshot) {
    const isFull = snapshot.size === description.limit;
    const report = (change) =>
      onChange({ ...change, isFull, hasGap: change.rows.length === description.limit });
    if (isFirst) {
      // Offline, a query succeeds from the empty cache, which must not pass for the server's state.
      if (snapshot.metadata.fromCache) return;
      isFirst = false;
      report({ rows: snapshot.docs.map(readSnapshotRow), removedIds: [], isFirst: true });
      return;
    }
    const changes = snapshot.docChanges();
    if (changes.length === 0) return;
    report({
      rows: changes
        .filter(({ type }) => type !== 'removed')
        .map((change) => readSnapshotRow(change.doc)),
      removedIds: changes.filter(({ type }) => type === 'removed').map((change) => change.doc.id),
      isFirst: false,
    });
  }
  return onSnapshot(buildQuery(db, description), LISTEN_OPTIONS, handleSnapshot, onError);
}

/**
 * Reports the whole result once, then each difference. Returns a function that stops it.
 * A document's listener also calls the optional `onOnlineChange(isOnline)`.
 */
export function listen(db, description, { onError, ...otherHandlers }) {
  const handlers = { ...otherHandlers, onError: (error) => onError(createServiceError(error)) };
  return (description.id ? listenToDocument : listenToQuery)(db, description, handlers);
}

/** Reports `{ rows, isFromCache }` with the whole result each time it changes. */
export function watchRows(db, description, { onChange, onError }) {
  return onSnapshot(
    buildQuery(db, description),
    LISTEN_OPTIONS,
    ({ docs, metadata }) =>
      onChange({ rows: docs.map(readSnapshotRow), isFromCache: metadata.fromCache }),
    (error) => onError(createServiceError(error))
  );
}
