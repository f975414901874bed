import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

/** Every test also fails on a console error or warning, and on a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page, locale, baseURL }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });

    await page.clock.install({ time: '2027-01-22T09:41:00+07:00' });
    await runTest(new AppDriver(page, locale));
    expect(problems.filter((problem) => !problem.includes('Injected fault'))).toEqual([]);
  },
});
