import { serverUrl } from '../config/server';

const DECODER = { locateFile: (file) => `${serverUrl}/app/${file}` };

/** Points the QR decoder at the resort's own copy; it would otherwise be fetched from a CDN. */
export async function prepareScanner() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: DECODER });
}

/** A page cannot open the browser's settings, so the screen explains where they are. */
export const openCameraSettings = null;
