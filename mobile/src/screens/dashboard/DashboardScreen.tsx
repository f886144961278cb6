import { Screen } from '../../components';
import { useSystemStatus } from '../../hooks';

export function DashboardScreen() {
  return <Screen title={useSystemStatus().system.name} />;
}
