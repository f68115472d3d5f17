const collator = new Intl.Collator(undefined, { numeric: true });

/** Alphabetical order, in which "Sprint 2" precedes "Sprint 10". */
export function compareTexts(first, second) {
  return collator.compare(first, second);
}

export function compareByName(first, second) {
  return compareTexts(first.name, second.name);
}

export function compareByDisplayName(first, second) {
  return compareTexts(first.displayName, second.displayName);
}
