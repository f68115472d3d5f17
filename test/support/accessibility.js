import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

// A theme changes only colours, so the dark pass runs only the rules that read them.
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Routes to `path` as the browser's Back and Forward buttons do, with no page load. */
export function navigateInApp(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function createAxeBuilder(page) {
  // By default every run injects the library again, which takes longer than its checks.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const axeSource = isInjected ? '/* already injected */' : undefined;
  // Legacy mode saves opening a page for each run. It skips only cross-origin frames.
  return new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
}

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('main')).toHaveCSS('color-scheme', colorScheme);

  const axe = await createAxeBuilder(page);
  if (colorScheme === 'dark') axe.withRules(COLOR_RULES);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ colorScheme, id, html, failureSummary }))
  );
}

/** Waits until `expectedText` is visible and nothing is loading, then runs axe in both schemes. */
export async function expectNoViolations(page, expectedText) {
  const content = page.locator('main, aside, [role="dialog"]');
  await content.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  const violations = [
    ...(await listViolations(page, 'light')),
    ...(await listViolations(page, 'dark')),
  ];
  expect.soft(violations, `axe violations at ${page.url()} ("${expectedText}")`).toEqual([]);
}
