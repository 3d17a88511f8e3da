/** Renders each PNG in assets/brand from the SVG of the same name. */
import path from 'node:path';

import sharp from 'sharp';

import { ROOT_DIRECTORY, runScript } from './support/environment';

const BRAND_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets', 'brand');

const IMAGES = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', sizePx: 1024, isOpaque: true },
  { name: 'adaptive-icon', sizePx: 1024, isOpaque: false },
  { name: 'monochrome-icon', sizePx: 1024, isOpaque: false },
  { name: 'splash-icon', sizePx: 1024, isOpaque: false },
  { name: 'favicon', sizePx: 64, isOpaque: false },
];

runScript(async () => {
  for (const { name, sizePx, isOpaque } of IMAGES) {
    const outputPath = path.join(BRAND_DIRECTORY, `${name}.png`);
    await sharp(path.join(BRAND_DIRECTORY, `${name}.svg`))
      .resize(sizePx)
      .flatten(isOpaque)
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(outputPath);
    console.log(`Wrote ${outputPath}`);
  }
});
