const ADDRESS_AFTER_NAME_PATTERN = / [<(][^\s<>()@]+@[^\s<>()]+[>)]/g;
const DOMAIN_PATTERN = /(?<=[^\s@])@[^\s@,;<>()]+/g;

/**
 * Reduces `people`, a text of names and addresses, to names. A bare address becomes its local part.
 * Client links show notes and comments, so a person whom the app names there has no address.
 */
export function removeMailAddresses(people) {
  return people.replace(ADDRESS_AFTER_NAME_PATTERN, '').replace(DOMAIN_PATTERN, '');
}
