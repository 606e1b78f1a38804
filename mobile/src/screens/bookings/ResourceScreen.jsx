import { useTranslation } from 'react-i18next';
import { useResort } from '../../api/resort';
import { PictureScreen, Stack, StaffScreen, Text } from '../../components';
import { useGuest } from '../../stores/guest';
import { ResourceSummary } from './ResourceSummary';

/** Whether the booking will be on the room's bill. */
function BillingTerms({ resource }) {
  const { t } = useTranslation();
  const { chargeBookings } = useResort();
  if (resource.priceIdr === 0) return null;
  return (
    <Text variant="small">
      {t(chargeBookings ? 'charges.guest.bookingToRoom' : 'charges.guest.bookingBilledApart')}
    </Text>
  );
}

/** An experience or a treatment, above the form that books it. */
export function ResourceScreen({ resource, children, ...props }) {
  const { t } = useTranslation();
  const { isSelf } = useGuest();
  const Frame = isSelf ? PictureScreen : StaffScreen;
  return (
    <Frame photoId={resource.photoId} title={resource.name} {...props}>
      <Stack gap="xs">
        <ResourceSummary resource={resource} />
        {resource.description ? <Text color="muted">{resource.description}</Text> : null}
        {resource.needsApproval && isSelf && (
          <Text variant="small">{t('bookings.needsApproval')}</Text>
        )}
        <BillingTerms resource={resource} />
      </Stack>
      {children}
    </Frame>
  );
}
