import type { Page } from '@playwright/test';

import { enterParentMode, openPreview, press } from '../support/preview';

const SCROLL_DURATION_MS = 600;

export interface ScreenState {
  name: string;
  /** The default state of its screen, which is also captured at the other screen sizes. */
  isPrimary?: boolean;
  /** Text that is visible only once `open` has reached the state. */
  expectedText: string | RegExp;
  /** The state is a deliberate crash, which React logs as a console error. */
  logsError?: boolean;
  open(page: Page): Promise<void>;
}

/** Returns an `open` step that loads `query` and presses `names` on the board. */
export function fromBoard(names: string[], query?: string) {
  return async (page: Page) => {
    await openPreview(page, query);
    await press(page, ...names);
  };
}

/** Returns an `open` step that loads `query` and presses `names` in Parent Settings. */
export function fromSettings(names: (string | RegExp)[], query?: string) {
  return async (page: Page) => {
    await openPreview(page, query);
    await enterParentMode(page);
    await press(page, ...names);
  };
}

/** Makes Chromium leave every later IndexedDB read unanswered, which holds a loading state. */
export async function stallStorageReads(page: Page) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => ({}) as IDBRequest;
  });
}

/** The preview has no system keyboard, so this reduces the window by the keyboard's height. */
export async function simulateKeyboard(page: Page) {
  await page.setViewportSize({ width: 360, height: 640 - 24 - 280 });
  await page.waitForTimeout(SCROLL_DURATION_MS);
}
