export const REVIEW_STEP_ICONS = {
  overdue: 'alert-circle',
  stale: 'clock',
  undated: 'calendar',
  undelegated: 'user-plus',
  old: 'archive',
};

export const REVIEW_ACTION_ICONS = {
  complete: 'check-circle',
  schedule: 'calendar',
  move: 'grid',
  assign: 'user-plus',
  delete: 'trash-2',
};
