import { hasPermission, type Permission } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { joinDetails, Row, RowGroup, Screen, SectionLabel, type IconName } from '../../components';
import { useSystemStatus } from '../../hooks';
import { SystemAccessSection } from '../members/SystemAccessSection';
import type { StackRoutes, TabScreenProps } from '../routeTypes';

interface SettingsLink {
  route: keyof StackRoutes;
  icon: IconName;
  permission: Permission;
}

const SYSTEM_LINKS = [
  { route: 'PanelSettings', icon: 'sliders', permission: 'manageSettings' },
  { route: 'Members', icon: 'users', permission: 'manageMembers' },
  { route: 'Schedules', icon: 'calendar', permission: 'manageSchedules' },
  { route: 'SensorTest', icon: 'check-circle', permission: 'manageDevices' },
] as const satisfies SettingsLink[];

const PERSONAL_LINKS = [
  { route: 'Reminders', icon: 'map-pin', permission: 'arm' },
  { route: 'Practice', icon: 'life-buoy', permission: 'view' },
  { route: 'Profile', icon: 'user', permission: 'view' },
] as const satisfies SettingsLink[];

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { system, role } = useSystemStatus();

  function renderSection(title: string, links: typeof SYSTEM_LINKS | typeof PERSONAL_LINKS) {
    const permittedLinks = links.filter(({ permission }) => hasPermission(role, permission));
    if (permittedLinks.length === 0) return null;
    return (
      <>
        <SectionLabel title={title} />
        <RowGroup>
          {permittedLinks.map(({ route, icon }) => (
            <Row
              key={route}
              icon={icon}
              title={t(`systems.settings.${route}.title`)}
              subtitle={t(`systems.settings.${route}.subtitle`)}
              onPress={() =>
                route === 'Profile'
                  ? navigation.navigate(route)
                  : navigation.navigate(route, { systemId: system.id })
              }
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <Screen
      testID="settings-screen"
      title={t('common.tabs.Settings')}
      subtitle={joinDetails(system.name, t(`names.roles.${role}`))}
    >
      {renderSection(t('systems.settings.systemSection'), SYSTEM_LINKS)}
      {renderSection(t('systems.settings.personalSection'), PERSONAL_LINKS)}
      <SystemAccessSection />
    </Screen>
  );
}
