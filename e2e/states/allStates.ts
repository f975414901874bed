import { expect } from '@playwright/test';

import { FILE_STATES } from './fileStates';
import { RECORD_STATES } from './recordStates';
import type { ScreenState } from './screenState';
import { SETTINGS_STATES } from './settingsStates';
import { ZAKAT_STATES } from './zakatStates';
import type { AppDriver } from '../support/appDriver';

export const ALL_STATES = Object.entries({
  ...RECORD_STATES,
  ...ZAKAT_STATES,
  ...SETTINGS_STATES,
  ...FILE_STATES,
});

/** Longer than the longest animation. */
const SETTLE_DURATION_MS = 400;

/** Leads the open app to `state`, and waits until the screen is still. */
export async function reachState(app: AppDriver, state: ScreenState) {
  await state.reach?.(app, app.text);
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  await app.page.waitForTimeout(SETTLE_DURATION_MS);
}
