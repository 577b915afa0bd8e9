import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  PermissionStatus: jest.requireActual('expo-camera').PermissionStatus,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(),
}));
jest.mock('./keyValueStorage', () => ({
  keyValueStorage: jest.requireActual('../../../dev/testing/fakeStorage').createFakeStorage(),
}));

const repeatableDenial = { status: 'denied', granted: false, canAskAgain: true };

it.each(['granted', 'denied', 'undetermined'])('reads the permission %s', async (expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({
    status: expected,
    granted: expected === 'granted',
  });

  expect(await camera.getPermission()).toBe(expected);
});

it('reads an expired one-time grant as undetermined', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  await camera.requestPermission();
  Camera.getCameraPermissionsAsync.mockResolvedValue(repeatableDenial);

  expect(await camera.getPermission()).toBe('undetermined');
});

it('reads a first denial as denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(repeatableDenial);
  await camera.requestPermission();
  Camera.getCameraPermissionsAsync.mockResolvedValue(repeatableDenial);

  expect(await camera.getPermission()).toBe('denied');
});

it("reads only Code 128 by default, and so ignores a manufacturer's barcode", () => {
  render(<camera.Viewfinder isTorchOn onCodeScanned={jest.fn()} />);

  const expected = { enableTorch: true, barcodeScannerSettings: { barcodeTypes: ['code128'] } };
  expect(CameraView.mock.lastCall[0]).toMatchObject(expected);
});

it('passes on the text of a scanned code', () => {
  const onCodeScanned = jest.fn();
  render(<camera.Viewfinder isTorchOn={false} onCodeScanned={onCodeScanned} />);

  CameraView.mock.lastCall[0].onBarcodeScanned({ type: 'code128', data: '0042017' });

  expect(onCodeScanned).toHaveBeenCalledWith('0042017');
});
