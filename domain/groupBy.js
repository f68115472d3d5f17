/** A Map from each key to its `entries`, in order. Hermes and Node 20 have no `Map.groupBy`. */
export function groupBy(entries, getKey) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  }
  return groups;
}
