import { expect, type Page } from '@playwright/test';

import en from '../../src/i18n/en.json';
import id from '../../src/i18n/id.json';

function startsWith(text: string) {
  return new RegExp(`^${text.split('{{')[0].replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Operates the preview as a user does. A name matches the start of a control's accessible name. */
export class AppDriver {
  readonly page: Page;
  /** The translations of the language under test. */
  readonly text: typeof en;

  constructor(page: Page, locale = 'en') {
    this.page = page;
    this.text = locale.startsWith('id') ? id : en;
  }

  async openApp(query = '') {
    await this.page.goto(`/?${query}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
  }

  getControl(name: string, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name: startsWith(name) }).first();
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getRows() {
    return this.page.getByTestId('record-row');
  }

  async pressButtons(...names: string[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async selectOption(name: string) {
    await this.getControl(name, 'radio').click();
  }

  async openTab(tab: keyof typeof en.tabs) {
    await this.getControl(this.text.tabs[tab], 'tab').click();
  }

  async openSetting(name: string) {
    await this.openTab('Settings');
    await this.pressButtons(name);
  }

  async fillFields(valuesByName: Record<string, string>) {
    for (const [name, value] of Object.entries(valuesByName)) {
      // A number field swaps its text on focus, which would drop the selection that fill() makes.
      await this.getField(name).focus();
      await this.getField(name).fill(value);
      await this.getField(name).blur();
    }
  }

  async waitForText(text: string) {
    await expect(this.page.getByText(startsWith(text)).filter({ visible: true }).first()).toBeVisible();
  }

  async chooseFile(file: string | { name: string; mimeType: string; buffer: Buffer }) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(this.text.common.chooseFile);
    await (await fileChooser).setFiles(file);
  }

  async downloadFile(buttonName: string) {
    const download = this.page.waitForEvent('download');
    await this.pressButtons(buttonName);
    return download;
  }

  async swipeFirstRow() {
    await this.getRows().first().hover();
    const { x, y, width, height } = await this.getRows().first().boundingBox();
    await this.page.mouse.move(x + width - 30, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 170, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Drags through the dots of `pattern`, and leaves the pointer down. */
  async dragThroughDots(pattern: string) {
    await this.page.getByRole('checkbox').nth(Number(pattern[0])).hover();
    await this.page.mouse.down();
    for (const dotIndex of pattern.slice(1)) {
      const { x, y, width, height } = await this.page
        .getByRole('checkbox')
        .nth(Number(dotIndex))
        .boundingBox();
      await this.page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
    }
  }

  async drawPattern(pattern: string) {
    await this.dragThroughDots(pattern);
    await this.page.mouse.up();
  }
}
