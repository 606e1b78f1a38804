import { useTranslation } from 'react-i18next';
import { useMenu } from '../../../api/menu';
import { useResort } from '../../../api/resort';
import { signOut } from '../../../api/signIn/signOut';
import { Button, SectionHeading, StaffScreen, Tile, TileGrid } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { router } from '../../../navigation';
import { usePerson } from '../../../stores/session';
import { useStaffAlerts } from '../../../stores/staffAlerts';
import { SetUpSteps } from '../../catalogue/SetUpSteps';
import { HealthLine } from '../../operations/HealthLine';
import { toolsFor } from './staffTools';
import { useToolsAhead } from './useToolsAhead';

export function StaffHomeScreen() {
  const { t } = useTranslation();
  const person = usePerson();
  const resort = useResort();
  const outlets = useMenu().data?.outlets;
  const places = useStaffAlerts((alerts) => alerts.places);
  const { isWide } = useLayout();
  const department = t(`common.departments.${person.department}`);
  const tools = toolsFor(person, outlets);
  useToolsAhead(tools);

  return (
    <StaffScreen
      back={false}
      title={person.name}
      subtitle={person.isAdmin ? `${department} · ${t('common.staff.admin')}` : department}
      footer={
        <Button
          variant="secondary"
          icon="logout"
          label={t('common.signOut.label')}
          onPress={signOut}
        />
      }
    >
      {person.isAdmin && <HealthLine />}
      {person.isAdmin && <SetUpSteps />}
      <SectionHeading title={resort.name} />
      <TileGrid columns={isWide ? 4 : 3}>
        {tools.map(({ name, icon }) => (
          <Tile
            key={name}
            icon={icon}
            label={t(`common.staff.tools.${name}`)}
            count={places.filter((place) => place === name).length}
            onPress={() => router.push(`/staff/${name}`)}
          />
        ))}
      </TileGrid>
    </StaffScreen>
  );
}
