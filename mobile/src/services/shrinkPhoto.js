import { ImageManipulator } from 'expo-image-manipulator';

const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

/**
 * Resolves with the address of an upright copy in `format`, whatever the original's, such as HEIC.
 * JPEG would turn transparency black, so such a picture stays PNG, which the server puts on white.
 */
export async function shrinkPhoto(
  { uri, width, height, mimeType },
  { longestSide, format, compress },
) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    image.resize(width > height ? { width: longestSide } : { height: longestSide });
  const options = MAY_BE_TRANSPARENT.includes(mimeType) ? { format: 'png' } : { format, compress };
  return (await (await image.renderAsync()).saveAsync(options)).uri;
}
