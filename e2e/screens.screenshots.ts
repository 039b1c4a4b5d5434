import { test, type Page } from '@playwright/test';

import { openScreenState, PARENT_STATES, SCREEN_STATES } from './states';
import { fromSettings } from './states/screenState';
import { press, waitForImages } from './support/preview';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const AFTERNOON = new Date(2027, 0, 14, 14, 30);
const SETTLE_DELAY_MS = 150;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

async function captureScreenshot(page: Page, group: string, name: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await waitForImages(page);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${group}/${name}.png`,
    animations: 'disabled',
  });
}

/** Approximates the system's 200% text size. Unlike a phone, it ignores each text's scale limit. */
async function doubleTextSize(page: Page) {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
    const sizes = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontFamily,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
      // Icons, and card labels with their computed inline size, do not scale on a phone.
      if (!fontFamily.includes('Inter') || element.style.fontSize !== '') continue;
      element.style.fontSize = `${2 * fontSize}px`;
      element.style.lineHeight = `${2 * lineHeight}px`;
    }
  });
}

test.beforeEach(({ page }) => page.clock.setSystemTime(AFTERNOON));

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }) => {
    await openScreenState(page, state);
    await captureScreenshot(page, 'light', state.name);
    await page.emulateMedia({ colorScheme: 'dark' });
    await captureScreenshot(page, 'dark', state.name);
    if (!state.isPrimary) return;

    await page.emulateMedia({ colorScheme: 'light' });
    for (const group of ['small', 'tablet-portrait'] as const) {
      await page.setViewportSize(VIEWPORTS[group]);
      await captureScreenshot(page, group, state.name);
    }
    if (!PARENT_STATES.includes(state)) return;

    await page.setViewportSize(VIEWPORTS.phone);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await doubleTextSize(page);
    await captureScreenshot(page, 'large-text', state.name);
  });
}

for (const gridSize of [2, 3, 4]) {
  for (const isBuildMode of [false, true]) {
    const name = `${gridSize}x${gridSize}${isBuildMode ? '-build' : ''}`;

    test(`boards ${name}`, async ({ page }) => {
      async function captureEachViewport(boardName: string) {
        for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
          await page.setViewportSize(viewport);
          await captureScreenshot(page, `boards/${viewportName}`, `${boardName}-${name}`);
        }
      }

      const settingNames = [`${gridSize} × ${gridSize}`, ...(isBuildMode ? ['Build Mode'] : [])];
      await fromSettings([...settingNames, 'Exit parent mode'])(page);
      await captureEachViewport('home');
      await press(page, 'Needs', 'I Want', 'Water');
      await captureEachViewport('category');
    });
  }
}
