import { renderAsync } from '@testing-library/react-native';
import {
  type BarcodeScanningResult,
  Camera,
  CameraView,
  type PermissionResponse,
} from 'expo-camera';

import { CameraBarcodeScanner } from './CameraBarcodeScanner';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestCameraPermissionsAsync: jest.fn(),
  },
  CameraView: jest.fn(() => null),
}));

const onScan = jest.fn();
const onPermissionDenied = jest.fn();

async function renderScanner(granted: boolean) {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as PermissionResponse);
  await renderAsync(
    <CameraBarcodeScanner isTorchOn onScan={onScan} onPermissionDenied={onPermissionDenied} />,
  );
  return jest.mocked(CameraView).mock.lastCall?.[0];
}

it('reports a decoded barcode', async () => {
  const cameraProps = await renderScanner(true);

  cameraProps?.onBarcodeScanned?.({ data: '0012345678905' } as BarcodeScanningResult);

  expect(onScan).toHaveBeenCalledWith('0012345678905');
});

it('enables the torch', async () => {
  expect(await renderScanner(true)).toMatchObject({ enableTorch: true });
});

it('reports a denied permission', async () => {
  await renderScanner(false);

  expect(onPermissionDenied).toHaveBeenCalledTimes(1);
});

it('does not request a permission that is already granted', async () => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: true } as PermissionResponse);

  await renderScanner(true);

  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
