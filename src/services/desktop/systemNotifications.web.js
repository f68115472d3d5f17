/** 'granted', 'denied', or 'default' before the user has been asked. */
export function getNotificationPermission() {
  return Notification.permission;
}

export function requestNotificationPermission() {
  return Notification.requestPermission();
}

/** Does nothing while the app has the focus, where the user can already see the news. */
export function showSystemNotification({ id, title, body }, onClick) {
  if (Notification.permission !== 'granted' || document.hasFocus()) return;
  // With a tag, several open windows raise one notification.
  const notification = new Notification(title, { body, tag: id, icon: '/icons/icon-192.png' });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    onClick();
  });
}

/** A `count` of 0 clears the badge. Some browsers install apps but have no badges. */
export function setIconBadge(count) {
  navigator.setAppBadge?.(count);
}
