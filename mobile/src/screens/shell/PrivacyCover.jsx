import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loading, Screen } from '../../components';
import { useSessionInDoubt } from '../../stores/connection';

const PRIVATE_ROUTE =
  /^\/(bookings|charges|contact|dietary|messages|orders|profile|special-request|thread)\b/;

/** Hides a private screen while the session is in doubt, keeping its place and what was typed. */
export function PrivacyCover({ route, children }) {
  const { t } = useTranslation();
  const isCovered = useSessionInDoubt();
  if (!PRIVATE_ROUTE.test(route.name)) return children;

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={[styles.fill, isCovered && styles.hidden]}>
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <Screen title={t('signIn.checking')}>
            <Loading />
          </Screen>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Phones go by the first; a browser needs the second to keep the keyboard and Find out too.
  hidden: { opacity: 0, visibility: 'hidden' },
});
