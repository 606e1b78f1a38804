import { useTranslation } from 'react-i18next';
import { useSetUp } from '../../api/catalogue';
import { Notice, SectionHeading, Stack, StaffScreen, Tile, TileGrid } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { router } from '../../navigation';
import { KINDS } from './kinds';

const tileFor = (name) => ({
  name,
  icon: KINDS[name].icon,
  path: `/staff/admin/${name}${KINDS[name].list ? '' : '/details'}`,
});

const SECTIONS = {
  dining: ['menuItems', 'outlets', 'spots'].map(tileFor),
  bookable: ['experiences', 'treatments', 'slots'].map(tileFor),
  resort: [
    { name: 'reservations', icon: 'key-outline', path: '/staff/desk' },
    ...['villas', 'staff', 'resort', 'guideSections'].map(tileFor),
  ],
};

export function CatalogueScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const counts = useSetUp().data;

  return (
    <StaffScreen title={t('common.staff.tools.admin')}>
      {counts?.unreviewed > 0 && (
        <Notice
          tone="warning"
          icon="peanut-outline"
          message={t('catalogue.unreviewed', { count: counts.unreviewed })}
          action={{
            label: t('common.staff.tools.allergens'),
            onPress: () => router.push('/staff/allergens'),
          }}
        />
      )}
      {counts?.resources > 0 && counts.slots === 0 && (
        <Notice tone="warning" icon="calendar-alert-outline" message={t('catalogue.noSlots')} />
      )}
      {Object.entries(SECTIONS).map(([section, tiles]) => (
        <Stack key={section}>
          <SectionHeading title={t(`catalogue.sections.${section}`)} />
          <TileGrid columns={isWide ? 4 : 3}>
            {tiles.map(({ name, icon, path }) => (
              <Tile
                key={name}
                icon={icon}
                label={t(`catalogue.kinds.${name}.title`)}
                onPress={() => router.push(path)}
              />
            ))}
          </TileGrid>
        </Stack>
      ))}
    </StaffScreen>
  );
}
