import { StyleSheet, View } from 'react-native';
import { Loading } from '../../components';
import { useSessionInDoubt } from '../../stores/connection';
import { colors } from '../../theme';

const PRIVATE_ROUTE =
  /^\/(bookings|charges|contact|dietary|messages|orders|profile|special-request|thread)\b/;

/** Hides a private screen while the session is in doubt, keeping its place and what was typed. */
export function PrivacyCover({ route, children }) {
  const isCovered = useSessionInDoubt();
  if (!PRIVATE_ROUTE.test(route.name)) return children;

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={[styles.fill, isCovered && styles.hidden]}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Loading />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Phones go by the first; a browser needs the second to keep the keyboard and Find out too.
  hidden: { opacity: 0, visibility: 'hidden' },
  cover: { justifyContent: 'center', backgroundColor: colors.ground },
});
