import * as SplashScreen from 'expo-splash-screen';
import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reportCrash } from '../../api/operations/crashes';
import { EmptyState } from '../../components/EmptyState';
import { recoverFromCrash } from '../../services/crashes';
import { colors } from '../../theme';

function CrashScreen({ error, retry }) {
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

export class CrashBoundary extends Component {
  state = { crash: null };

  static getDerivedStateFromError = (error) => ({ crash: { error } });

  render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashScreen error={crash.error} retry={() => this.setState({ crash: null })} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
});
