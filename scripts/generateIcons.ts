import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const LOGO_PATH = path.join(__dirname, 'artwork/logo.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../app/assets');
const ICON_SIZE_PIXELS = 1024;
const ICON_BACKGROUND = '#FFE5C2';
const TRANSPARENT = '#00000000';

const APP_ICON_LOGO_SCALE = 0.78;
// Android's safe zone is a centered circle of 66 dp on a canvas of 108 dp.
const ADAPTIVE_ICON_LOGO_SCALE = 0.52;
const SPLASH_ICON_LOGO_SCALE = 0.74;

// Luminance (0 to 255) between the logo's dark outline and its darkest fill.
const OUTLINE_LUMINANCE_THRESHOLD = 85;

/** Returns a transparent square PNG with the logo centered at `logoScale` times its width. */
async function renderLogo(logoScale: number): Promise<Buffer> {
  const margin = Math.round((ICON_SIZE_PIXELS * (1 - logoScale)) / 2);
  return sharp(LOGO_PATH)
    .resize(ICON_SIZE_PIXELS - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .png()
    .toBuffer();
}

async function renderAppIcon(): Promise<Buffer> {
  return sharp(await renderLogo(APP_ICON_LOGO_SCALE))
    .flatten({ background: ICON_BACKGROUND })
    .toBuffer();
}

/** Android tints the alpha channel only, so the outline and the eye become transparent gaps. */
async function renderMonochromeIcon(): Promise<Buffer> {
  const fillMask = await sharp(await renderLogo(ADAPTIVE_ICON_LOGO_SCALE))
    .flatten({ background: '#000000' })
    .threshold(OUTLINE_LUMINANCE_THRESHOLD)
    .toColorspace('b-w')
    .toBuffer();
  return sharp({
    create: {
      width: ICON_SIZE_PIXELS,
      height: ICON_SIZE_PIXELS,
      channels: 3,
      background: '#000000',
    },
  })
    .joinChannel(fillMask)
    .png()
    .toBuffer();
}

/** The logo lies on a disc, because its dark outline is invisible on the dark splash screen. */
async function renderSplashIcon(): Promise<Buffer> {
  const discSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2">
    <circle cx="1" cy="1" r="1" fill="${ICON_BACKGROUND}"/>
  </svg>`;
  return sharp(Buffer.from(discSvg))
    .resize(ICON_SIZE_PIXELS)
    .composite([{ input: await renderLogo(SPLASH_ICON_LOGO_SCALE) }])
    .png()
    .toBuffer();
}

async function generateIcons(): Promise<void> {
  const imagesByFileName = {
    'icon.png': await renderAppIcon(),
    'adaptive-icon.png': await renderLogo(ADAPTIVE_ICON_LOGO_SCALE),
    'monochrome-icon.png': await renderMonochromeIcon(),
    'splash-icon.png': await renderSplashIcon(),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), image);
  }
  console.log(`Wrote the icons to ${OUTPUT_DIRECTORY}.`);
}

void generateIcons();
