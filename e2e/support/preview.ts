import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { TEST_PIN } from '../../dev/testPin';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch'] as const;

/** A string must equal the accessible name, or its part before a comma. */
export function getControl(page: Page, name: string | RegExp) {
  const pattern =
    typeof name === 'string'
      ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(, (?!remove)|$)`)
      : name;
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name: pattern }))
    .reduce((first, second) => first.or(second))
    .last();
}

export async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getControl(page, name).click();
}

export async function fillField(page: Page, label: string | RegExp, text: string) {
  await page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function openPreview(page: Page, query = 'scenario=sample') {
  await page.goto(`/?${query}`);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
}

export async function holdLock(page: Page) {
  await getControl(page, 'Parent settings').hover();
  await page.mouse.down();
  await expect(getControl(page, 'Parent settings')).toBeHidden();
  await page.mouse.up();
}

export async function enterParentMode(page: Page) {
  await holdLock(page);
  await press(page, ...TEST_PIN);
}

export function getSpokenTexts(page: Page) {
  return page.evaluate(() => window.spokenTexts);
}

/** A JPEG photo of a ball on grass. `orientation` is its EXIF orientation tag. */
export async function createJpegFile(width: number, height: number, orientation = 1) {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 40 30" preserveAspectRatio="none"><rect width="40" height="30" fill="#9fd3f5"/><rect y="19" width="40" height="11" fill="#5aa852"/><circle cx="20" cy="17" r="7" fill="#e5383b"/><circle cx="17.5" cy="14.5" r="1.6" fill="#fff"/></svg>`;
  const buffer = await sharp(Buffer.from(scene)).withMetadata({ orientation }).jpeg().toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function choosePhoto(
  page: Page,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from library');
  await (await fileChooser).setFiles(file);
}

export async function waitForImages(page: Page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom, width } = image.getBoundingClientRect();
      return image.complete || width === 0 || bottom < 0 || top > innerHeight;
    }),
  );
}
