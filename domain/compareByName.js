export function compareByName(first, second) {
  return first.name.localeCompare(second.name);
}
