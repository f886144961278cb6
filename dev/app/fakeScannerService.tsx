import type { ScannerService } from '@vakta/mobile/src/platform/platformServices';
import { useEffect } from 'react';
import type { AppChannel } from './appChannel';

/** Reports each `scan_code` message that arrives while the viewfinder is open. */
export function createFakeScannerService(channel: AppChannel): ScannerService {
  let isGranted: boolean | undefined;
  channel.addListener('set_camera_permission', (message) => {
    isGranted = message.isGranted;
  });
  return {
    hasPermission: async () => isGranted === true,
    requestPermission: async () => (isGranted ??= true),
    async openSettings() {
      isGranted = true;
    },
    Viewfinder({ onScan }) {
      useEffect(() => channel.addListener('scan_code', ({ text }) => onScan(text)), [onScan]);
      return null;
    },
  };
}
