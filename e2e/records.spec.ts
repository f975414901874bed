import { expect } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';

async function addRecord(app: AppDriver, amount: string, isoDate?: string) {
  await app.pressButtons('Add record');
  await app.page.keyboard.type(amount);
  if (isoDate) {
    await app.pressButtons('Date');
    await app.fillFields({ Date: isoDate });
  }
  await app.pressButtons('Save');
}

test('a record takes "+", digits and Save, and is there after a reload', async ({ app }) => {
  await app.openApp();
  await addRecord(app, '50000');
  await expect(app.getRows()).toHaveAccessibleName('Sadaqah, Rp50,000, 22 January 2027');
  await app.openApp();
  await expect(app.getControl('All time: Rp50,000, 1 record')).toBeVisible();
});

test('a swipe deletes a record only once it is confirmed', async ({ app }) => {
  await app.openApp('recordCount=3');
  await app.openTab('Records');
  await app.swipeFirstRow();
  await app.pressButtons('Cancel');
  await expect(app.getRows()).toHaveCount(3);
  await app.swipeFirstRow();
  await app.pressButtons('Delete');
  await expect(app.getRows()).toHaveCount(2);
});

test('Backspace in an opened record of 50,000 leaves 5,000', async ({ app, page }) => {
  await app.openApp();
  await addRecord(app, '50000');
  await app.getRows().click();
  await page.keyboard.press('Backspace');
  await app.pressButtons('Save');
  await expect(app.getRows()).toContainText('Rp5,000');
});

test('the list scrolls to a new record that belongs three pages down', async ({ app }) => {
  await app.openApp('recordCount=300');
  await addRecord(app, '777', '2026-01-05');
  await expect(app.getRows().filter({ hasText: 'Rp777' })).toBeInViewport({ ratio: 1 });
});

test('the list scrolls back up to a new record', async ({ app, page }) => {
  await app.openApp('recordCount=300');
  await app.openTab('Records');
  await app.getRows().first().hover();
  await page.mouse.wheel(0, 2500);
  await expect(page.getByTestId('filter-total')).not.toBeInViewport();
  await addRecord(app, '777');
  await expect(app.getRows().filter({ hasText: 'Rp777' })).toBeInViewport({ ratio: 1 });
});

test('scrolling loads every page', async ({ app, page }) => {
  await app.openApp('recordCount=200');
  await app.openTab('Records');
  await app.getRows().first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole('button', { name: ', 4 June 2025' })).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a record takes the local date, although it is still the day before in UTC', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-01T06:30:00+07:00');
  await app.openApp();
  await addRecord(app, '50000');
  await expect(app.getRows()).toHaveAccessibleName('Sadaqah, Rp50,000, 1 January 2027');
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`with prefers-reduced-motion "${reducedMotion}", the Editor slides in: ${isAnimated}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openApp();
    const positionCount = await app.getControl('Add record').evaluate(async (button: HTMLElement) => {
      const positions = new Set();
      button.click();
      for (let frame = 0; frame < 30; frame += 1) {
        await new Promise(requestAnimationFrame);
        positions.add(document.querySelector('[role=dialog]').getBoundingClientRect().top);
      }
      return positions.size;
    });
    // Without motion, the sheet is seen at most at its start and its end.
    expect(positionCount > 2).toBe(isAnimated);
  });
}
