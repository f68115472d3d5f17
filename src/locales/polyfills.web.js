// Browsers implement all of Intl, so the web bundle carries no polyfill.
export {};
