import { useTranslation } from 'react-i18next';
import { Badge, Inline, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { ResourcePicture } from './ResourcePicture';

/** `children` are the lines of text beside the picture, above the price. */
export function ResourceSummary({ resource, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { capacity, durationMin, priceIdr } = resource;
  const price = format.money(priceIdr);
  const priceLine = capacity > 1 ? t('bookings.each', { price }) : price;

  return (
    <Inline gap="md">
      <ResourcePicture of={resource} size={84} />
      <Stack gap="xs" grow>
        {children}
        <Text variant="smallStrong" color="navy">
          {priceIdr === 0 ? t('bookings.complimentary') : priceLine}
        </Text>
        <Inline wrap gap="xs">
          <Badge icon="clock-outline" label={format.duration(durationMin)} />
          {capacity > 1 && (
            <Badge icon="account-multiple-outline" label={t('bookings.upTo', { capacity })} />
          )}
        </Inline>
      </Stack>
    </Inline>
  );
}
