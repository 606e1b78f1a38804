import { memo } from 'react';
import { Picture } from '../../../components';

export const DishPicture = memo(function DishPicture(props) {
  return <Picture icon="silverware-variant" {...props} />;
});
