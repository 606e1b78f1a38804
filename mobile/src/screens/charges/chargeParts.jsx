import { useTranslation } from 'react-i18next';
import { Badge, Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { guestLabel } from '../../utils/storedWords';

export const stayTitle = (t, { villaNumber, lastName }) =>
  `${t('common.villa', { number: villaNumber })} · ${guestLabel(t, lastName)}`;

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
