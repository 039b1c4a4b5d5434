import { expect, test, type Page } from '@playwright/test';

import { getControl, getSpokenTexts, openPreview, press } from './support/preview';
import { createTouchscreen, getCenter } from './support/touch';

// These run Gesture Handler's browser implementation, with the thresholds that a phone uses.

async function touchWaterCard(page: Page) {
  await openPreview(page);
  await press(page, 'Needs');
  const touchscreen = await createTouchscreen(page);
  const point = await getCenter(page, 'Water');
  await touchscreen.start(point);
  return { touchscreen, point };
}

test('a slow press speaks', async ({ page }) => {
  const { touchscreen } = await touchWaterCard(page);
  await page.waitForTimeout(2_000);
  await touchscreen.end();
  await expect.poll(() => getSpokenTexts(page)).toEqual(['Water']);
});

test('a slightly sliding press speaks', async ({ page }) => {
  const { touchscreen, point } = await touchWaterCard(page);
  await touchscreen.drag(point, -30);
  await touchscreen.end();
  await expect.poll(() => getSpokenTexts(page)).toEqual(['Water']);
});

test('a swipe turns the page and speaks nothing', async ({ page }) => {
  const { touchscreen, point } = await touchWaterCard(page);
  await touchscreen.drag(point, -150);
  await touchscreen.end();

  await expect(getControl(page, 'Quiet')).toBeVisible();
  expect(await getSpokenTexts(page)).toEqual([]);
});

for (const label of ['Toilet', 'Stop']) {
  test(`a tap on ${label} speaks while another finger rests on a card`, async ({ page }) => {
    const { touchscreen, point } = await touchWaterCard(page);
    const tapPoint = { ...(await getCenter(page, label)), id: 1 };
    await touchscreen.start({ ...point, id: 0 }, tapPoint);
    await touchscreen.end(tapPoint);
    await expect.poll(() => getSpokenTexts(page)).toEqual([label]);
  });
}

test('the lock shows its ring, and opens after a hold that drifts', async ({ page }) => {
  await openPreview(page);
  const touchscreen = await createTouchscreen(page);
  const point = await getCenter(page, 'Parent settings');
  await touchscreen.start(point);
  await expect(page.getByTestId('hold-progress-ring')).toBeVisible();

  await touchscreen.drag(point, -25);
  await expect(page.getByText('Enter parent PIN')).toBeVisible();
});

test('two fingers on one card speak it once', async ({ page }) => {
  const { touchscreen, point } = await touchWaterCard(page);
  const secondPoint = { x: point.x + 10, y: point.y + 20, id: 1 };
  await touchscreen.start({ ...point, id: 0 }, secondPoint);
  await touchscreen.end(secondPoint);
  await expect.poll(() => getSpokenTexts(page)).toEqual(['Water']);

  await touchscreen.end();
  await press(page, 'Yes');
  await expect.poll(() => getSpokenTexts(page)).toEqual(['Water', 'Yes']);
});
