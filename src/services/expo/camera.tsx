import {
  Camera as ExpoCamera,
  CameraView,
  PermissionStatus,
  type PermissionResponse,
} from 'expo-camera';
import type { ReactElement } from 'react';

import type { Camera, CameraPermission, ViewfinderProps } from '../types';
import { keyValueStorage } from './keyValueStorage';

const REQUEST_RESULT_KEY = 'cameraPermission';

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

async function getPermission(): Promise<CameraPermission> {
  const response = await ExpoCamera.getCameraPermissionsAsync();
  if (response.granted || !response.canAskAgain) {
    return convertPermission(response);
  }
  // Android gives the same response after a first denial and after a one-time grant has expired.
  return (await keyValueStorage.getItem(REQUEST_RESULT_KEY)) === 'denied'
    ? 'denied'
    : 'undetermined';
}

async function requestPermission(): Promise<CameraPermission> {
  const permission = convertPermission(await ExpoCamera.requestCameraPermissionsAsync());
  await keyValueStorage.setItem(REQUEST_RESULT_KEY, permission);
  return permission;
}

export const camera: Camera = { getPermission, requestPermission, Viewfinder };
