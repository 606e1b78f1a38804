import { useTranslation } from 'react-i18next';
import { Badge, Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { guestLabel } from '../../utils/guestLabel';
import { lineKind } from './lineTitles';

export const stayTitle = (t, stay) =>
  `${t('common.villa', { number: stay.villaNumber })} · ${guestLabel(t, stay)}`;

export const staffLineTitle = (t, charge) =>
  t(`charges.staff.kinds.${lineKind(charge)}`, { number: charge.orderNumber });

/** Why a line was entered, unless its title or description has said so. */
export function reasonOf(t, { reason, reasonCode, description }) {
  if (reasonCode) return t(`charges.staff.reasons.${reasonCode}`, { defaultValue: '' });
  return reason === description ? '' : reason;
}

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
