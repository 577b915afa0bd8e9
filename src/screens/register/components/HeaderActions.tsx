import History from 'lucide-react-native/icons/history';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, Badge, IconButton } from '../../../components';
import type { CodeReaderState } from '../../../components/scanning/useCodeReader';
import { useBazaar } from '../../../hooks/useBazaar';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useRegister } from '../../../hooks/useRegister';
import { createStylesHook } from '../../../theme';
import { RegisterMenu } from './RegisterMenu';

interface HeaderActionsProps {
  reader: CodeReaderState;
  onFindItem: () => void;
  onRename: () => void;
}

export function HeaderActions({ reader, onFindItem, onRename }: HeaderActionsProps): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const styles = useStyles();
  const openTab = useOpenTab();
  const { scanMode } = useBazaar();
  const { sellingBlock } = useRegister();

  function showOwnSales(): void {
    openTab('Sales', { scope: 'today' });
  }

  if (sellingBlock !== null) {
    return (
      <IconButton icon={History} label={t('common:destinations.Sales')} onPress={showOwnSales} />
    );
  }
  return (
    <>
      {scanMode === 'laser' && <Badge label={t('scanner.ready')} tone="success" hasDot />}
      {/* The keypad of this mode occupies the row that holds these buttons in the other modes. */}
      {scanMode === 'none' && (
        <>
          <AppButton
            label={t('entry.typeCode')}
            icon={Keyboard}
            variant="secondary"
            onPress={reader.openTypedCode}
            style={styles.button}
          />
          <IconButton icon={Search} label={t('find.title')} onPress={onFindItem} />
        </>
      )}
      <RegisterMenu
        onShowSales={showOwnSales}
        onOpenCamera={reader.openCamera}
        onRename={onRename}
      />
    </>
  );
}

const useStyles = createStylesHook(({ spacing, radii, sizes }) => ({
  button: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
}));
