// Draws the app's icons and splash picture from mobile/assets/images/mark.svg.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { NAVY } from '@concierge/rules/brand';

const inApp = (file) => fileURLToPath(new URL(`../mobile/${file}`, import.meta.url));
const mark = () => sharp(inApp('assets/images/mark.svg'), { density: 144 }).resize(2048);

// The mark leaves the wide margin that Android's adaptive icons need; other icons trim it.
const icon = (size) =>
  mark()
    .extract({ left: 256, top: 256, width: 1536, height: 1536 })
    .toBuffer()
    .then((trimmed) => sharp(trimmed).resize(size).flatten({ background: NAVY }));

await mark().resize(1024).toFile(inApp('assets/images/mark.png'));
await (await icon(1024)).toFile(inApp('assets/images/icon.png'));
await sharp(await mark().toBuffer())
  .trim()
  .resize(264)
  .png({ palette: true })
  .toFile(inApp('assets/images/mark-small.png'));
for (const size of [192, 512]) {
  await (await icon(size)).png({ palette: true }).toFile(inApp(`public/icon-${size}.png`));
}
