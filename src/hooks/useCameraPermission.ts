import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';
import type { CameraPermission } from '../services/types';

interface CameraPermissionControl {
  /** `null` until it has been read. */
  permission: CameraPermission | null;
  requestPermission: () => Promise<CameraPermission>;
}

export function useCameraPermission(): CameraPermissionControl {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    void camera.getPermission().then(setPermission);
    // The user can change the permission in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void camera.getPermission().then(setPermission);
      }
    });
    return (): void => {
      subscription.remove();
    };
  }, [camera]);

  const requestPermission = useCallback(async () => {
    const result = await camera.requestPermission();
    setPermission(result);
    return result;
  }, [camera]);

  return { permission, requestPermission };
}
