import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '..';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useBazaar } from '../../hooks/useBazaar';
import { CameraPanel } from './CameraPanel';
import { parseFullCode, parseShortCode } from './itemCode';
import { ScannerField } from './ScannerField';
import { TypeCodeSheet } from './TypeCodeSheet';
import type { CodeReaderState } from './useCodeReader';

export interface CodeHandlers {
  /** `code` has seven ASCII digits. */
  onCode: (code: string) => void;
  /** `text` is a scan that is no item code, such as a manufacturer's barcode. */
  onUnreadableScan: (text: string) => void;
}

interface CodeReaderProps extends CodeHandlers {
  reader: CodeReaderState;
  /** The label of the button that submits a typed code. */
  submitLabel: string;
  /** Releases the keyboard focus for another input of the screen. */
  isScannerPaused?: boolean;
  /** Leaves out the viewfinder and the notice about a denied permission. */
  isCameraHidden?: boolean;
}

/** Reads item codes from a laser scanner, the camera and the keypad. */
export function CodeReader({
  reader,
  submitLabel,
  isScannerPaused = false,
  isCameraHidden = false,
  onCode,
  onUnreadableScan,
}: CodeReaderProps): ReactElement {
  const { t } = useTranslation('register');
  const { scanMode } = useBazaar();
  const services = useServices();
  const { showError } = useToast();
  const { typedText } = reader;
  const cameraState = isCameraHidden ? 'closed' : reader.cameraState;
  const acceptsLaser = scanMode === 'laser' || (scanMode === 'camera' && cameraState !== 'open');

  function handleScan(text: string): void {
    const code = parseFullCode(text);
    if (code !== null) {
      onCode(code);
    } else if (parseShortCode(text) !== null) {
      reader.openTypedCode(text.trim());
    } else {
      onUnreadableScan(text);
    }
  }

  return (
    <>
      {acceptsLaser && typedText === null && !isScannerPaused && (
        <ScannerField onScan={handleScan} />
      )}
      {cameraState === 'open' && <CameraPanel onScan={handleScan} onClose={reader.closeCamera} />}
      {cameraState === 'denied' && (
        <Banner
          tone="info"
          icon={CameraOff}
          title={t('camera.denied.title')}
          message={t('camera.denied.message')}
          actions={[
            {
              label: t('camera.denied.action'),
              icon: Settings,
              onPress: () => void services.openSystemSettings().catch(showError),
            },
          ]}
          onDismiss={reader.closeCamera}
        />
      )}
      {typedText !== null && (
        <TypeCodeSheet
          initialText={typedText}
          submitLabel={submitLabel}
          onSubmit={(code) => {
            reader.closeTypedCode();
            onCode(code);
          }}
          onClose={reader.closeTypedCode}
        />
      )}
    </>
  );
}
