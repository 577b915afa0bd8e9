import {
  Camera as ExpoCamera,
  CameraView,
  PermissionStatus,
  type PermissionResponse,
} from 'expo-camera';
import type { ReactElement } from 'react';

import type { Camera, CameraPermission, ViewfinderProps } from '../types';

function convertPermission({ granted, status }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

function Viewfinder(props: ViewfinderProps): ReactElement {
  const { codeFormat = 'code128', isTorchOn, onCodeScanned, style } = props;
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [codeFormat] }}
      onBarcodeScanned={({ data }) => {
        onCodeScanned(data);
      }}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => {
    const response = await ExpoCamera.getCameraPermissionsAsync();
    // Android reports an expired one-time grant as denied, with `canAskAgain`.
    return !response.granted && response.canAskAgain ? 'undetermined' : convertPermission(response);
  },
  requestPermission: async () =>
    convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Viewfinder,
};
