import { Screen } from '../../components';
import { useSystemStatus } from '../../hooks';

export function DevicesScreen() {
  return <Screen title={useSystemStatus().system.name} />;
}
