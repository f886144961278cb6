import { Screen } from '../../components';
import { useSystemStatus } from '../../hooks';

export function HistoryScreen() {
  return <Screen title={useSystemStatus().system.name} />;
}
