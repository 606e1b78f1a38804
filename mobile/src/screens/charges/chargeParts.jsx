import { useTranslation } from 'react-i18next';
import { Badge, Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { guestLabel } from '../../utils/guestLabel';

export const stayTitle = (t, stay) =>
  `${t('common.villa', { number: stay.villaNumber })} · ${guestLabel(t, stay)}`;

export function AmountLine({ label, value, variant = 'strong' }) {
  const format = useFormat();
  return (
    <Inline wrap spread gap="xs">
      <Text variant={variant}>{label}</Text>
      <Text variant={variant}>{format.money(value)}</Text>
    </Inline>
  );
}

export function AfterCheckOutBadge() {
  const { t } = useTranslation();
  return <Badge tone="danger" icon="alert-outline" label={t('charges.staff.afterCheckOut')} />;
}
