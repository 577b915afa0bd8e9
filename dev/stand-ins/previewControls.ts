import mitt, { type Emitter } from 'mitt';

import { createToggle, type Toggle } from './toggle';

export interface PreviewControls {
  offline: Toggle;
  cameraDenied: Toggle;
  cameraEvents: Emitter<{ code: string }>;
}

declare global {
  interface Window {
    /** The preview's switches, for Playwright and the browser console. */
    tagtill: {
      setOffline: (isOffline: boolean) => void;
      setCameraDenied: (isDenied: boolean) => void;
      /** Holds a code in front of the camera. It has no effect unless a viewfinder is open. */
      presentCode: (code: string) => void;
    };
  }
}

function createStoredToggle(key: string): Toggle {
  const toggle = createToggle(localStorage.getItem(key) === 'true');
  toggle.subscribe((isOn) => {
    localStorage.setItem(key, String(isOn));
  });
  return toggle;
}

export function createPreviewControls(): PreviewControls {
  const offline = createStoredToggle('preview.offline');
  const cameraDenied = createStoredToggle('preview.cameraDenied');
  const cameraEvents = mitt<{ code: string }>();
  window.tagtill = {
    setOffline: offline.setOn,
    setCameraDenied: (isDenied): void => {
      cameraDenied.setOn(isDenied);
      // The app reads the permission again when it returns from the system settings.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    presentCode: (code): void => {
      cameraEvents.emit('code', code);
    },
  };
  return { offline, cameraDenied, cameraEvents };
}
