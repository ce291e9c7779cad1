// `npm run generate:icons`: renders the app's icons from assets/logo.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

const logo = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const glyph = logo.replace(/<rect[^>]*>/, '');

const ICONS = [
  // iOS rounds the corners itself and rejects transparency.
  { fileName: 'icon.png', size: 1024, svg: logo.replace('rx="24"', ''), isOpaque: true },
  // Android may crop all but the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, svg: glyph.replace('0 0 96 96', '-24 -24 144 144') },
  { fileName: 'splash-icon.png', size: 512, svg: logo },
  // Android draws only the alpha channel of a notification icon.
  {
    fileName: 'notification-icon.png',
    size: 96,
    svg: glyph.replace(/<circle[^>]*>/, '').replace('0 0 96 96', '12 12 72 72'),
  },
];

for (const { fileName, size, svg, isOpaque } of ICONS) {
  const image = sharp(Buffer.from(svg), { density: 800 }).resize(size, size);
  void (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}
