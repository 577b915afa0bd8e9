import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton, AppText, EmptyState } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useSettings } from '../../../hooks/useSettings';

interface EmptyCartProps {
  /** Leaves the icon out, while the keypad, the camera or a notice takes part of the height. */
  isCompact: boolean;
  onRename: () => void;
}

export function EmptyCart({ isCompact, onRename }: EmptyCartProps): ReactElement {
  const { t } = useTranslation('register');
  const { scanMode } = useBazaar();
  const { settings } = useSettings();
  const message = t(`empty.${scanMode}`);
  // iOS names every device "iPhone", by which the organizer cannot tell registers apart.
  const nameAction =
    settings.registerName === null ? { label: t('name.title'), onPress: onRename } : undefined;

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {isCompact ? (
        <>
          <AppText color="secondary" align="center">
            {message}
          </AppText>
          {nameAction && <AppButton variant="text" {...nameAction} />}
        </>
      ) : (
        <EmptyState
          icon={ScanBarcode}
          title={t('empty.title')}
          message={message}
          secondaryAction={nameAction}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
