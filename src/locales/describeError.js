import { i18n } from './i18n';

/** Returns the user's text for `error`: `errors.<reason>` from the first namespace that has it. */
export function describeError(error) {
  const reason = error?.reason ?? error?.details?.reason;
  const namespaces = ['common', ...i18n.options.ns];
  return i18n.t([`errors.${reason}`, 'errors.unknown'], { ...error?.details, ns: namespaces });
}
