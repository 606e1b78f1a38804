import { useTranslation } from 'react-i18next';
import { Badge, Inline, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { ResourcePicture } from './ResourcePicture';

/** Without its name, which a screen's title may already give, the price leads. */
export function ResourceSummary({ resource, showName }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { capacity, durationMin, priceIdr } = resource;
  const price = format.money(priceIdr);
  const priceLine = capacity > 1 ? t('bookings.each', { price }) : price;

  return (
    <Inline gap="md">
      <ResourcePicture of={resource} size={84} />
      <Stack gap="xs" grow>
        {showName && <Text variant="strong">{resource.name}</Text>}
        <Text variant={showName ? 'smallStrong' : 'heading'} color="navy">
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
