import { useTranslation } from 'react-i18next';
import { PictureScreen, Stack, Text } from '../../components';
import { ResourceSummary } from './ResourceSummary';

/** An experience or a treatment, above the form that books it. */
export function ResourceScreen({ resource, children, ...props }) {
  const { t } = useTranslation();
  return (
    <PictureScreen photoId={resource.photoId} title={resource.name} {...props}>
      <Stack gap="xs">
        <ResourceSummary resource={resource} />
        {resource.description ? <Text color="muted">{resource.description}</Text> : null}
        {resource.needsApproval && <Text variant="small">{t('bookings.needsApproval')}</Text>}
      </Stack>
      {children}
    </PictureScreen>
  );
}
