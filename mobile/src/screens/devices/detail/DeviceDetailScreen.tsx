import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../../../components';
import { useSystemStatus } from '../../../hooks';
import type { ScreenProps } from '../../routeTypes';
import { DeviceDetail } from './DeviceDetail';

/** Closes itself once the device is removed, by this member or another. */
export function DeviceDetailScreen({ navigation, route }: ScreenProps<'DeviceDetail'>) {
  const { systemId, deviceId } = route.params;
  const device = useSystemStatus().devices.find(({ id }) => id === deviceId);
  const shouldClose = useIsFocused() && !device;
  useEffect(() => {
    if (shouldClose) navigation.popTo('System', { systemId });
  }, [shouldClose, navigation, systemId]);
  return device ? <DeviceDetail key={device.id} device={device} /> : <Screen />;
}
