import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ALL_STATES, reachState } from './states/allStates';
import { FILE_STATES } from './states/fileStates';
import { test } from './support/fixtures';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=tab], [role=checkbox], [role=switch]';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Twelve chart bars cannot each be 44 points wide. The "By month" rows are their full-size equivalent. */
function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls: HTMLElement[]) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[data-testid=month-chart]'))
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => control.ariaLabel ?? control.textContent),
  );
}

for (const [name, state] of ALL_STATES) {
  test(`${name} works offline and is accessible`, async ({ app, page, context }) => {
    await app.openApp(state.query);
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await reachState(app, state);
    expect([...(await listSeriousViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('overflowing content that has no control is accessible', async ({ app, page }) => {
    const state = FILE_STATES['restore-preview'];
    await app.openApp(state.query);
    await reachState(app, state);
    expect(await listSeriousViolations(page)).toEqual([]);
  });
});
