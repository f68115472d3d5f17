/** The `key` of a keyboard event, with a letter in lower case so that Caps Lock has no effect. */
export function getKeyName({ key }) {
  return key.length === 1 ? key.toLowerCase() : key;
}
