export function compareByName(first, second) {
  return first.name.localeCompare(second.name);
}

export function compareByDisplayName(first, second) {
  return first.displayName.localeCompare(second.displayName);
}
