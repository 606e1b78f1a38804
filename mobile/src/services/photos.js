import { CATALOGUE_PICTURE_PIXELS } from '@concierge/rules/photos';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shrinkPhoto } from './shrinkPhoto';

// A few hundred kilobytes: clear on any screen, and light enough for one bar of signal.
const PHOTO = { longestSide: 1600, format: 'jpeg', compress: 0.7 };
const CUT_OUT = { longestSide: CATALOGUE_PICTURE_PIXELS, format: 'png' };

const failure = (error) => Object.assign(new Error(error), { error });

/**
 * Resolves with a compressed `{ uri, mimeType }`, or null if nothing was chosen.
 * `transparent` keeps a cut-out's clear background.
 */
export async function pickPhoto({ camera = false, transparent = false } = {}) {
  if (camera && !(await requestCameraPermissionsAsync()).granted) throw failure('camera_denied');
  try {
    const launch = camera ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launch({ mediaTypes: ['images'] });
    if (canceled) return null;
    const kind = transparent ? CUT_OUT : PHOTO;
    return { uri: await shrinkPhoto(assets[0], kind), mimeType: `image/${kind.format}` };
  } catch {
    throw failure('photo_unreadable');
  }
}
