import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function Amount({ value, variant = 'strong' }) {
  return (
    <Text variant={variant} style={styles.amount}>
      {useFormat().money(value)}
    </Text>
  );
}

export function AfterCheckOutBadge() {
  const { t } = useTranslation();
  return <Badge tone="danger" icon="alert-outline" label={t('admin.charges.afterCheckOut')} />;
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
