import { Camera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';
import type { ScannerService } from './platformServices';

export const expoScannerService: ScannerService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Viewfinder: ({ onScan }) => (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ),
};
