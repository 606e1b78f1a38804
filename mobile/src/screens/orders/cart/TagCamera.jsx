import { useIsFocused } from '@react-navigation/native';
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice, Text } from '../../../components';
import { openCameraSettings, prepareScanner } from '../../../services/scanner';
import { colors, radii, spacing } from '../../../theme';

const SHARE_OF_SCREEN = 0.35;
const READ_AGAIN_AFTER_MS = 3000;
const QR_ONLY = { barcodeTypes: ['qr'] };

/** `starting`, `ready`, `denied` or `missing`, and the function that reports a failed camera. */
function useCamera() {
  const [state, setState] = useState('starting');

  useEffect(() => {
    const heed = (permission) =>
      Promise.all([permission, prepareScanner()]).then(
        ([{ granted }]) => setState(granted ? 'ready' : 'denied'),
        () => setState('missing'),
      );
    heed(Camera.requestCameraPermissionsAsync());
    // The guest may be back from Settings. A browser that asks each time, or cannot say, has not refused.
    const appState = AppState.addEventListener('change', async (next) => {
      if (next !== 'active') return;
      const permission = await Camera.getCameraPermissionsAsync().catch(() => null);
      if (permission && permission.status !== 'undetermined') heed(permission);
    });
    return () => appState.remove();
  }, []);

  return [state, () => setState('missing')];
}

/** Calls `onScan(text)` for a QR code held up to the camera, and every few seconds while it stays. */
export function TagCamera({ onScan }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const focused = useIsFocused();
  const [state, onFailure] = useCamera();

  // The camera reports a code several times a second, and on the web keeps its first callback.
  const lastRead = useRef({});
  const latest = useRef(onScan);
  useEffect(() => {
    latest.current = onScan;
  });
  function onBarcodeScanned({ data }) {
    const { text, at } = lastRead.current;
    if (data === text && Date.now() - at < READ_AGAIN_AFTER_MS) return;
    lastRead.current = { text: data, at: Date.now() };
    latest.current(data);
  }

  if (state === 'denied' || state === 'missing') {
    const canOpenSettings = state === 'denied' && openCameraSettings;
    const advice = canOpenSettings ? 'deniedOnPhone' : state;
    return (
      <Notice
        icon="camera-off-outline"
        title={t('orders.scan.noCamera')}
        message={t(`orders.scan.${advice}`)}
        action={
          canOpenSettings && { label: t('orders.scan.settings'), onPress: openCameraSettings }
        }
      />
    );
  }
  return (
    <>
      <View style={[styles.finder, { height: height * SHARE_OF_SCREEN }]}>
        {state === 'ready' && focused && (
          <CameraView
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={onBarcodeScanned}
            onMountError={onFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target} />
      </View>
      <Text color="muted" center>
        {t('orders.scan.aim')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  finder: {
    alignItems: 'center',
    padding: spacing.xxxl,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.navyDeep,
  },
  target: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.gold,
  },
});
