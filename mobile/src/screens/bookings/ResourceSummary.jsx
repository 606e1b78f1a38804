import { useTranslation } from 'react-i18next';
import { Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** How long, for how many and for how much. */
export function ResourceSummary({ resource: { capacity, durationMin, priceIdr } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const price = format.money(priceIdr);
  const priceLine = capacity > 1 ? t('bookings.each', { price }) : price;

  return (
    <Inline wrap spread gap="xs">
      <Text variant="small">
        {format.duration(durationMin)}
        {capacity > 1 && ` · ${t('bookings.upTo', { capacity })}`}
      </Text>
      <Text variant="strong" color="navy">
        {priceIdr === 0 ? t('bookings.complimentary') : priceLine}
      </Text>
    </Inline>
  );
}
