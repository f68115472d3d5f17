import { startTransition } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

let activeToast = null;

/** Shows `message`, with one optional action. `tone` is 'danger', 'success' or undefined. */
export function showToast({ message, actionLabel, onAction, tone }) {
  const duration = onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  activeToast = {
    props: { message, actionLabel, onAction, tone },
    expiresAt: Date.now() + duration,
  };
  // The edit that a toast reports is painted first.
  startTransition(presentActiveToast);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Presents the unexpired toast in the topmost host, so that it outlives a closing sheet. */
export function presentActiveToast() {
  const remainingMs = activeToast ? activeToast.expiresAt - Date.now() : 0;
  if (remainingMs <= 0) return;
  Toast.show({ type: 'message', props: activeToast.props, visibilityTime: remainingMs });
}

/** Runs the visible toast's action if it has `actionLabel`, as a press on its button would. */
export function runToastAction(actionLabel) {
  if (activeToast?.props.actionLabel !== actionLabel || activeToast.expiresAt <= Date.now()) return;
  const { onAction } = activeToast.props;
  hideToast();
  onAction();
}

export function hideToast() {
  activeToast = null;
  Toast.hide();
}
