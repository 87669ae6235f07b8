import { expect, type Locator, type Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { zh } from '@/i18n/zh';
import type { ListName } from '@/lib/records';

export const LANGUAGES = [
  { language: 'en', locale: 'en-US', strings: en },
  { language: 'zh', locale: 'zh-CN', strings: zh },
];

/** Operates the preview as a user does, by the accessible names of one language. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly strings = en,
  ) {}

  /** Keeps day groups and calendars independent of when a test runs. */
  async setFixedDay() {
    await this.page.clock.setSystemTime(new Date('2027-01-10T15:00:00+08:00'));
  }

  async openApp(scenario?: string) {
    await this.page.goto(scenario ? `/?scenario=${scenario}` : '/');
    await expect(this.page.getByRole('heading', { name: this.strings.appName })).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getRows() {
    return this.page.getByRole('button').and(this.page.getByTestId('record-row'));
  }

  getHomeCard(listName: ListName) {
    return this.getButton(new RegExp(`^${this.strings[listName].title}, `));
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectSegment(name: string) {
    await this.page.getByRole('radio', { name }).click();
  }

  async fillFields(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.getField(name).fill(value);
  }

  async longPressRow(row: Locator) {
    await row.click({ delay: 700 });
  }

  /** Swipes by touch, which Playwright only offers through the DevTools protocol. */
  async swipeRowLeft(row: Locator) {
    await row.hover();
    const box = (await row.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    const dispatchTouch = (type: 'touchStart' | 'touchMove', distance: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: box.x + box.width - 30 - distance, y: box.y + box.height / 2 }],
      });
    await dispatchTouch('touchStart', 0);
    for (let distance = 15; distance <= 150; distance += 15) {
      await dispatchTouch('touchMove', distance);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(this.getButton(this.strings.actions.delete)).toBeVisible();
  }

  async confirmDeleteAll() {
    await this.tapButton(this.strings.settings.deleteAllData);
    await this.page.getByRole('dialog').getByRole('textbox').fill('DELETE');
    await this.tapButton(this.strings.settings.deleteAll);
  }
}
