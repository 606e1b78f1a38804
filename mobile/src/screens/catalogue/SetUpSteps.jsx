import { useTranslation } from 'react-i18next';
import { useSetUp } from '../../api/catalogue';
import { Icon, Row, RowGroup, SectionHeading } from '../../components';
import { router } from '../../navigation';

/** In the order that lets each step build on the last. The first admin is one member of staff. */
const STEPS = [
  { name: 'villas', path: '/staff/admin/villas' },
  { name: 'outlets', path: '/staff/admin/outlets' },
  { name: 'staff', path: '/staff/admin/staff', least: 2 },
  { name: 'menuItems', path: '/staff/admin/menuItems' },
  { name: 'reservations', path: '/staff/import?kind=reservations' },
  { name: 'spots', path: '/staff/admin/spots' },
];

/** What a new resort must set up before it opens. Draws nothing once that is done. */
export function SetUpSteps() {
  const { t } = useTranslation();
  const counts = useSetUp().data;
  const isDone = ({ name, least = 1 }) => counts[name] >= least;
  if (!counts || STEPS.every(isDone)) return null;

  return (
    <>
      <SectionHeading
        title={t('catalogue.setUp.title')}
        detail={t('catalogue.setUp.progress', {
          done: STEPS.filter(isDone).length,
          all: STEPS.length,
        })}
      />
      <RowGroup>
        {STEPS.map((step, index) => (
          <Row
            key={step.name}
            leading={
              isDone(step) ? (
                <Icon name="check-circle" size={24} color="greenBright" />
              ) : (
                <Icon name="circle-outline" size={24} color="outline" />
              )
            }
            title={`${index + 1}. ${t(`catalogue.setUp.${step.name}`)}`}
            subtitle={t(isDone(step) ? 'catalogue.setUp.done' : `catalogue.setUp.${step.name}Hint`)}
            onPress={() => router.push(step.path)}
          />
        ))}
      </RowGroup>
    </>
  );
}
