import { Screen } from '../../components';
import { useSystemStatus } from '../../hooks';

export function SettingsScreen() {
  return <Screen title={useSystemStatus().system.name} />;
}
