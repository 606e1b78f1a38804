import { ImageManipulator } from 'expo-image-manipulator';

/** Resolves with the address of an upright copy in `format`, whatever the original's, such as HEIC. */
export async function shrinkPhoto({ uri, width, height }, { longestSide, format, compress }) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    image.resize(width > height ? { width: longestSide } : { height: longestSide });
  return (await (await image.renderAsync()).saveAsync({ format, compress })).uri;
}
