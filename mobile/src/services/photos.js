import { CATALOGUE_PICTURE_PIXELS } from '@concierge/rules/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// A few hundred kilobytes: clear on any screen, and light enough for one bar of signal.
const PHOTO = { longestSide: 1600, format: SaveFormat.JPEG, compress: 0.7 };
const CUT_OUT = { longestSide: CATALOGUE_PICTURE_PIXELS, format: SaveFormat.PNG };

const failure = (error) => Object.assign(new Error(error), { error });

async function compress({ uri, width, height }, { longestSide, ...saving }) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    image.resize(width > height ? { width: longestSide } : { height: longestSide });
  const saved = await (await image.renderAsync()).saveAsync(saving);
  return { uri: saved.uri, mimeType: `image/${saving.format}` };
}

/**
 * Resolves with a compressed `{ uri, mimeType }`, or null if nothing was chosen.
 * `transparent` keeps a cut-out's clear background.
 */
export async function pickPhoto({ camera = false, transparent = false } = {}) {
  if (camera && !(await requestCameraPermissionsAsync()).granted) throw failure('camera_denied');
  try {
    const launch = camera ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launch({ mediaTypes: ['images'] });
    return canceled ? null : await compress(assets[0], transparent ? CUT_OUT : PHOTO);
  } catch {
    throw failure('photo_unreadable');
  }
}
