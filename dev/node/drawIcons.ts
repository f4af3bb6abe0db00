import sharp from 'sharp';

import { BRAND_GRADIENT } from '@/constants/theme';

// Run with `npx tsx dev/node/drawIcons.ts` after changing assets/mark.svg.

const stops = BRAND_GRADIENT.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`).join('');
const GROUND = Buffer.from(
  `<svg viewBox="0 0 1024 1024"><linearGradient id="g" x2="1" y2="1">${stops}</linearGradient><rect width="1024" height="1024" fill="url(#g)"/></svg>`,
);

async function drawIcons(): Promise<void> {
  await sharp(GROUND).toFile('assets/ground.png');
  // Android crops an icon to its middle two thirds. iOS shows all of it, so there the mark is drawn larger.
  await sharp('assets/mark.svg').toFile('assets/mark.png');
  const enlarged = await sharp('assets/mark.svg')
    .resize(1400)
    .extract({ left: 188, top: 194, width: 1024, height: 1024 })
    .toBuffer();
  await sharp(GROUND)
    .composite([{ input: enlarged }])
    .removeAlpha()
    .toFile('assets/icon.png');
}

void drawIcons();
