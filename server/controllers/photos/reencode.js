import pLimit from 'p-limit';

import { invalid, tooLarge } from '../../refusal.js';

const MOST_MEGAPIXELS = 50;
// sharp also draws SVG, which is a program more than a picture.
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

const notAPhoto = () => invalid('photo', 'not_a_photo');

// Loaded on first use and kept frugal: photos are rare, and the server's memory is not theirs.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

const oneAtATime = pLimit(1);

/** The picture upright, within `longestSide` pixels, as `format`, and with no metadata at all. */
export async function reencode(bytes, { longestSide, format }) {
  if (bytes.length === 0) throw notAPhoto();
  const sharp = await loadSharp();
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });

  const header = await image.metadata().catch(() => null);
  if (!FORMATS.includes(header?.format)) throw notAPhoto();
  if (header.width * header.height > MOST_MEGAPIXELS * 1e6)
    throw tooLarge('photo_too_large', { megapixels: MOST_MEGAPIXELS });

  image.autoOrient().resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true });
  // Optimised coding holds the whole picture in memory, where plain coding streams it.
  if (format === 'jpeg') image.flatten({ background: 'white' }).jpeg({ optimiseCoding: false });
  else image.toFormat(format);
  return oneAtATime(() => image.toBuffer()).catch(() => {
    throw notAPhoto();
  });
}
