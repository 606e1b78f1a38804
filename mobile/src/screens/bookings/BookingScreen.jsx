import { useTranslation } from 'react-i18next';
import { useResources } from '../../api/bookings';
import { QueryState, Screen } from '../../components';
import { Redirect, useParams } from '../../navigation';
import { BookingForm } from './BookingForm';

export function BookingScreen() {
  const { t } = useTranslation();
  const { id, type: asked } = useParams();
  const type = asked === 'treatment' ? asked : 'experience';
  const query = useResources(type);
  const resource = query.data?.find((each) => each.id === id);

  if (resource) return <BookingForm resource={resource} />;
  return (
    <Screen title={t(`bookings.${type}.title`)}>
      <QueryState query={query}>
        {() => <Redirect href={type === 'treatment' ? '/spa' : '/experiences'} />}
      </QueryState>
    </Screen>
  );
}
