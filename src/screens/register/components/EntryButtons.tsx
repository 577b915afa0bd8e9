import Keyboard from 'lucide-react-native/icons/keyboard';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton, type Action } from '../../../components';
import type { CodeReaderState } from '../../../components/scanning/useCodeReader';
import { useBazaar } from '../../../hooks/useBazaar';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createStylesHook } from '../../../theme';
import type { CartInput } from '../useCartInput';
import { ManualLineSheet } from './ManualLineSheet';

interface EntryButtonsProps {
  reader: CodeReaderState;
  cartInput: CartInput;
  onFindItem: () => void;
}

/** Memoized, because its parent renders on every scan. */
export const EntryButtons = memo(function EntryButtons({
  reader,
  cartInput,
  onFindItem,
}: EntryButtonsProps): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const { scanMode } = useBazaar();
  const manualSheet = useDisclosure();

  const actions: Action[] = [
    { label: t('entry.typeCode'), icon: Keyboard, onPress: reader.openTypedCode },
    { label: t('entry.findItem'), icon: Search, onPress: onFindItem },
    { label: t('manual.title'), icon: PenLine, onPress: manualSheet.onOpen },
  ];

  return (
    <>
      {scanMode === 'camera' && reader.cameraState === 'closed' && (
        <AppButton
          label={t('camera.open')}
          icon={ScanBarcode}
          variant="tinted"
          size="large"
          onPress={reader.openCamera}
        />
      )}
      <View style={styles.buttons}>
        {actions.map((action) => (
          <AppButton key={action.label} variant="secondary" style={styles.button} {...action} />
        ))}
      </View>
      {manualSheet.isOpen && (
        <ManualLineSheet onSubmit={cartInput.addManualLine} onClose={manualSheet.onClose} />
      )}
    </>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xs },
}));
