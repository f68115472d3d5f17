export function getTaskUrl(appUrl, taskId) {
  return `${appUrl}/tasks/${taskId}`;
}
