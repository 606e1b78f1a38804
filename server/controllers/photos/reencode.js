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

/** `{ width, bytes }` for each of `widths` that a picture from `reencode` is wider than. */
export async function narrowerCopies(bytes, widths) {
  const sharp = await loadSharp();
  const whole = await sharp(bytes).metadata();
  const copyAt = async (width) => ({
    width,
    bytes: await oneAtATime(() => sharp(bytes).resize({ width }).toBuffer()),
  });
  return Promise.all(widths.filter((width) => width < whole.width).map(copyAt));
}

/** A stored picture on a white square, clear of the corners that a home screen rounds off. */
export async function squareIcon(bytes, side) {
  const sharp = await loadSharp();
  const margin = Math.round(side / 8);
  const background = 'white';
  const icon = sharp(bytes)
    .flatten({ background })
    .resize(side - 2 * margin, side - 2 * margin, { fit: 'contain', background })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background });
  return oneAtATime(() => icon.png().toBuffer());
}
