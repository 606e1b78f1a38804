import { CATALOGUE_PICTURE_PIXELS } from '@concierge/rules/photos';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shrinkPhoto } from './shrinkPhoto';

// A few hundred kilobytes: clear on any screen, and light enough for one bar of signal.
const PHOTO = { longestSide: 1600, format: 'jpeg', compress: 0.7 };
const PICTURE = { longestSide: CATALOGUE_PICTURE_PIXELS, format: 'jpeg', compress: 0.9 };
// PNG is heavy: any larger, and a photograph saved as one could pass the server's limit.
const CUT_OUT = { longestSide: 1400, format: 'png' };

const catalogueKindOf = ({ mimeType }) => (/png|webp|gif/.test(mimeType) ? CUT_OUT : PICTURE);

const failure = (error) => Object.assign(new Error(error), { error });

/**
 * Resolves with a compressed `{ uri, mimeType }`, or null if nothing was chosen.
 * `forCatalogue` keeps more detail, and a cut-out's clear background.
 */
export async function pickPhoto({ camera = false, forCatalogue = false } = {}) {
  if (camera && !(await requestCameraPermissionsAsync()).granted) throw failure('camera_denied');
  try {
    const launch = camera ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launch({ mediaTypes: ['images'] });
    if (canceled) return null;
    const kind = forCatalogue ? catalogueKindOf(assets[0]) : PHOTO;
    return { uri: await shrinkPhoto(assets[0], kind), mimeType: `image/${kind.format}` };
  } catch {
    throw failure('photo_unreadable');
  }
}
