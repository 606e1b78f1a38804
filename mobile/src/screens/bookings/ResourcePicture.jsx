import { Picture } from '../../components';

export const TYPE_ICONS = { experience: 'diving-snorkel', treatment: 'spa-outline' };

/** `of` is a resource, or a booking of one. */
export function ResourcePicture({ of: { photoId, type }, ...props }) {
  return <Picture photoId={photoId} icon={TYPE_ICONS[type]} {...props} />;
}
