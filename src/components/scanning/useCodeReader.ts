import { useState } from 'react';

import { useBazaar } from '../../hooks/useBazaar';
import { useCameraPermission } from '../../hooks/useCameraPermission';

export interface CodeReaderState {
  cameraState: 'closed' | 'open' | 'denied';
  openCamera: () => void;
  closeCamera: () => void;
  /** The text that the typed-code sheet starts with, or `null` while it is closed. */
  typedText: string | null;
  openTypedCode: (initialText?: string) => void;
  closeTypedCode: () => void;
}

/** Holds which inputs of a `CodeReader` are open, so that a screen can lay out their buttons. */
export function useCodeReader(): CodeReaderState {
  const { scanMode } = useBazaar();
  const { permission, requestPermission } = useCameraPermission();
  // `null` until the user opens or closes the camera.
  const [isCameraRequested, setIsCameraRequested] = useState<boolean | null>(null);
  const [typedText, setTypedText] = useState<string | null>(null);

  function getCameraState(): CodeReaderState['cameraState'] {
    if (permission === 'denied' && (isCameraRequested ?? scanMode === 'camera')) {
      return 'denied';
    }
    return permission === 'granted' && isCameraRequested ? 'open' : 'closed';
  }

  return {
    cameraState: getCameraState(),
    openCamera(): void {
      setIsCameraRequested(true);
      if (permission !== 'granted') {
        void requestPermission();
      }
    },
    closeCamera(): void {
      setIsCameraRequested(false);
    },
    typedText,
    openTypedCode(initialText = ''): void {
      setTypedText(initialText);
    },
    closeTypedCode(): void {
      setTypedText(null);
    },
  };
}
