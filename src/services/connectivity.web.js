const EVENT_NAMES = ['online', 'offline'];

export function watchConnectivity(onChange) {
  EVENT_NAMES.forEach((name) => window.addEventListener(name, onChange));
  return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, onChange));
}
