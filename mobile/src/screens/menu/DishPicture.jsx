import { Picture } from '../../components';

export function DishPicture({ item, ...props }) {
  return <Picture photoId={item.photoId} icon="silverware-variant" {...props} />;
}
