const SHORTCUT_PROPS = { 'aria-keyshortcuts': '1 2 3 4 Alt+ArrowUp Alt+ArrowDown C M' };

/** Browsers have no custom screen-reader actions, so a row announces its keys instead. */
export function getAccessibilityActionProps() {
  return SHORTCUT_PROPS;
}
