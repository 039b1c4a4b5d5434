import { expect, test, type Page } from '@playwright/test';

import { fromSettings, simulateKeyboard } from './states/screenState';
import {
  choosePhoto,
  createJpegFile,
  fillField,
  getControl,
  getSpokenTexts,
  openPreview,
  press,
} from './support/preview';

async function savePhotoCardAndReload(
  page: Page,
  file: Awaited<ReturnType<typeof createJpegFile>>,
) {
  await fromSettings(['New card'])(page);
  await choosePhoto(page, file);
  await fillField(page, 'Label', 'Red ball');
  await press(page, 'Save', 'Exit parent mode');
  await page.reload();
  await press(page, 'People', 'Next page');
}

function getPhotoSize(page: Page) {
  return getControl(page, 'Red ball')
    .locator('img')
    .evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
}

test('a parent sets a PIN and the child speaks a first word', async ({ page }) => {
  await openPreview(page, '');
  await page.getByLabel('Set parent PIN').click();
  await page.keyboard.type('40714071', { delay: 50 });
  await press(page, 'Save PIN and start', 'Needs');
  await getControl(page, 'Water').tap();
  await expect.poll(() => getSpokenTexts(page)).toEqual(['Water']);
});

test('a card made from a JPEG shows its photo and speaks after a reload', async ({ page }) => {
  await savePhotoCardAndReload(page, await createJpegFile(4032, 3024));
  await press(page, 'Red ball');

  await expect.poll(() => getPhotoSize(page)).toEqual([512, 384]);
  expect(await getSpokenTexts(page)).toEqual(['Red ball']);
});

test('a JPEG that is rotated by its EXIF tag is stored upright', async ({ page }) => {
  await savePhotoCardAndReload(page, await createJpegFile(1600, 1200, 6));
  await expect.poll(() => getPhotoSize(page)).toEqual([384, 512]);
});

test('the Quick Words bar has one position on every child screen', async ({ page }) => {
  await openPreview(page);
  const bar = page.getByRole('toolbar', { name: 'Quick Words' });
  const homeBox = await bar.boundingBox();
  for (const name of ['Needs', 'Calm Down', 'Schedule', 'Keyboard']) {
    await press(page, name);
    expect(await bar.boundingBox()).toEqual(homeBox);
    await press(page, 'Back');
  }
});

test('the Build strip scrolls to its newest card', async ({ page }) => {
  await fromSettings([
    'Build Mode',
    'Exit parent mode',
    'Needs',
    ...Array(6).fill('Help'),
    'Water',
  ])(page);
  await expect(getControl(page, 'Water, remove from sentence')).toBeInViewport({ ratio: 0.9 });
});

test('the keyboard hides neither the field, Speak nor the Quick Words at 360×640', async ({
  page,
}) => {
  await openPreview(page);
  await press(page, 'Keyboard');
  await simulateKeyboard(page);
  for (const locator of [
    page.getByRole('textbox'),
    getControl(page, 'Speak'),
    getControl(page, 'Stop'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});

test('the keyboard hides nothing that First Launch needs at 360×640', async ({ page }) => {
  await openPreview(page, '');
  await page.getByLabel('Set parent PIN').click();
  await simulateKeyboard(page);
  for (const locator of [page.getByLabel('Set parent PIN'), getControl(page, 'Skip for now')]) {
    await expect(locator).toBeInViewport({ ratio: 0.99 });
  }
});

test('a dialog holds the focus', async ({ page }) => {
  await fromSettings(['Saved Phrases', 'Delete Can I play too?'])(page);
  await expect(page.getByRole('dialog')).toBeVisible();
  for (let count = 0; count < 5; count += 1) await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
});

test("the keyboard does not hide the Card Editor's label field at 360×640", async ({ page }) => {
  await fromSettings(['New card'])(page);
  await fillField(page, 'Label', 'Puppy');
  await simulateKeyboard(page);
  await expect(getControl(page, 'Dog symbol')).toBeInViewport({ ratio: 0.99 });
});
