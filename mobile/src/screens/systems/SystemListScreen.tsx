import { Screen } from '../../components';

export function SystemListScreen() {
  return <Screen title="Vakta" />;
}
