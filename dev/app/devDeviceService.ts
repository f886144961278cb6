import { createExpoDeviceService } from '@vakta/mobile/src/platform/expoDeviceService';
import type { DeviceService } from '@vakta/mobile/src/platform/platformServices';
import type { AppChannel } from './appChannel';

export function createDevDeviceService(channel: AppChannel): DeviceService {
  const device = createExpoDeviceService();
  return {
    ...device,
    addConnectivityListener(listener) {
      device.addConnectivityListener(listener);
      channel.addListener('set_connectivity', ({ isConnected }) => listener(isConnected));
    },
    // On a phone, changing a permission means leaving for Settings and returning to the app.
    addForegroundListener(listener) {
      function simulateReturn(): void {
        listener(false);
        // Runs after every fake service has applied the message.
        queueMicrotask(() => listener(device.isInForeground()));
      }
      device.addForegroundListener(listener);
      channel.addListener('set_location_access', simulateReturn);
      channel.addListener('set_notification_permission', simulateReturn);
    },
  };
}
