import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reportCrash } from '../../api/operations';
import { EmptyState } from '../../components/EmptyState';
import { recoverFromCrash } from '../../services/crashes';
import { colors } from '../../theme';

export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  useEffect(() => {
    SplashScreen.hideAsync();
    reportCrash(error);
  }, [error]);

  return (
    <View role="alert" style={styles.screen}>
      <EmptyState
        icon="lifebuoy"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: () => recoverFromCrash(retry) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
});
