import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeScannerProps } from '../services/nativeViews';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

/** Checks first: on Android a request can pause the activity even if the permission is granted. */
async function ensureCameraPermission(): Promise<boolean> {
  const { granted } = await Camera.getCameraPermissionsAsync();
  return granted || (await Camera.requestCameraPermissionsAsync()).granted;
}

export function CameraBarcodeScanner({
  isTorchOn,
  onScan,
  onPermissionDenied,
}: BarcodeScannerProps): ReactElement | null {
  const [isPermitted, setIsPermitted] = useState(false);
  const handleDenial = useEffectEvent(onPermissionDenied);

  useEffect(() => {
    void ensureCameraPermission().then((isGranted) =>
      isGranted ? setIsPermitted(true) : handleDenial(),
    );
  }, []);

  if (!isPermitted) {
    return null;
  }
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
