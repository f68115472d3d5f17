export function compareByCreation(first, second) {
  return first.createdAt - second.createdAt;
}
