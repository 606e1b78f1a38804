import { Linking } from 'react-native';

/** A phone's camera reads QR codes by itself. */
export const prepareScanner = async () => {};

export const openCameraSettings = () => Linking.openSettings();
