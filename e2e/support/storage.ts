import type { Page } from '@playwright/test';

/** Stores a record under `key` whose every read fails. AsyncStorage uses localStorage in a browser. */
export async function addUnreadableRecord(page: Page, key: string): Promise<void> {
  await page.addInitScript((unreadableKey) => {
    const { getItem } = Storage.prototype;
    localStorage.setItem(unreadableKey, '');
    Storage.prototype.getItem = function (readKey) {
      if (readKey === unreadableKey) throw new Error('Storage is unreadable');
      return getItem.call(this, readKey);
    };
  }, key);
}

/** Makes every later read wait forever, which holds a screen in its loading state. */
export async function stallStorageReads(page: Page): Promise<void> {
  await page.evaluate(() => Reflect.set(Storage.prototype, 'getItem', () => new Promise(() => {})));
}
