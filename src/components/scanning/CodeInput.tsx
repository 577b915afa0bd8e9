import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, Columns } from '..';
import { useBazaar } from '../../hooks/useBazaar';
import { CodeReader, type CodeHandlers } from './CodeReader';
import { useCodeReader } from './useCodeReader';

/** A `CodeReader` with the buttons that the bazaar's scan mode calls for. */
export function CodeInput({
  submitLabel,
  ...handlers
}: CodeHandlers & { submitLabel?: string }): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const { scanMode } = useBazaar();
  const reader = useCodeReader();

  return (
    <>
      <CodeReader
        reader={reader}
        submitLabel={submitLabel ?? t('common:actions.done')}
        {...handlers}
      />
      <Columns canWrap>
        <AppButton
          label={t('typeCode.title')}
          icon={Keyboard}
          variant="secondary"
          onPress={reader.openTypedCode}
        />
        {scanMode !== 'none' && reader.cameraState === 'closed' && (
          <AppButton
            label={t('camera.open')}
            icon={ScanBarcode}
            variant="tinted"
            onPress={reader.openCamera}
          />
        )}
      </Columns>
    </>
  );
}
