const WEEKLY = { unit: 'week', interval: 1, from: 'deadline' };
const MONTHLY = { unit: 'month', interval: 1, from: 'deadline' };

/** Each template's task fields by key. The titles are locale strings under the same keys. */
export const PROJECT_TEMPLATES = {
  launch: {
    date: { quadrant: 1 },
    blockers: { quadrant: 1 },
    success: { quadrant: 2 },
    trial: { quadrant: 2 },
    announcement: { quadrant: 2 },
    rollback: { quadrant: 2 },
    screenshots: { quadrant: 3 },
    support: { quadrant: 3 },
    ideas: { quadrant: 4 },
  },
  management: {
    unblock: { quadrant: 1 },
    oneToOnes: { quadrant: 2, repeat: WEEKLY },
    priorities: { quadrant: 2, repeat: WEEKLY },
    goals: { quadrant: 2, repeat: MONTHLY },
    status: { quadrant: 3, repeat: WEEKLY },
    expenses: { quadrant: 3, repeat: MONTHLY },
    meetings: { quadrant: 4 },
  },
  hiring: {
    budget: { quadrant: 1 },
    replies: { quadrant: 1 },
    description: { quadrant: 2 },
    questions: { quadrant: 2 },
    onboarding: { quadrant: 2 },
    posting: { quadrant: 3 },
    interviews: { quadrant: 3 },
    careers: { quadrant: 4 },
  },
  personal: {
    bills: { quadrant: 1, repeat: MONTHLY },
    plan: { quadrant: 2, repeat: WEEKLY },
    checkUp: { quadrant: 2 },
    backup: { quadrant: 2, repeat: MONTHLY },
    groceries: { quadrant: 3, repeat: WEEKLY },
    newsletters: { quadrant: 4 },
  },
};

/** Returns the payloads of a template's tasks. `getTitle` maps a task's key to its title. */
export function listTemplateTasks(templateId, getTitle) {
  return Object.entries(PROJECT_TEMPLATES[templateId]).map(([key, fields], position) => ({
    ...fields,
    title: getTitle(key),
    position,
  }));
}
