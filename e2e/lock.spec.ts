import { expect } from '@playwright/test';

import { TEST_PATTERN } from '../dev/credentials';
import { test } from './support/fixtures';

test('a pattern that is set with a drag unlocks with the same drag', async ({ app }) => {
  await app.openApp();
  await app.openSetting('App lock');
  await app.selectOption('Pattern');
  await app.drawPattern(TEST_PATTERN);
  await app.waitForText('Repeat your pattern');
  await app.drawPattern(TEST_PATTERN);
  await app.waitForText('Pattern saved');

  await app.openApp();
  await app.drawPattern('0125');
  await app.waitForText('Wrong pattern');
  await app.drawPattern(TEST_PATTERN);
  await expect(app.getControl('All time')).toBeVisible();
});

test('a passed biometric prompt unlocks', async ({ app }) => {
  await app.openApp('scenario=biometricLock');
  await app.pressButtons('Pass');
  await expect(app.getControl('All time')).toBeVisible();
});
