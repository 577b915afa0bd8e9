import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenFrame } from '../../components';
import { AppearanceProvider } from '../../context/AppearanceProvider';

/** Shown when the device's storage cannot be read, so the stored settings are unavailable too. */
export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <AppearanceProvider theme="system" language="system">
      <StorageErrorState onRetry={onRetry} />
    </AppearanceProvider>
  );
}

function StorageErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon={HardDrive}
        tone="error"
        title={t('states.storageError.title')}
        message={t('states.storageError.message')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </ScreenFrame>
  );
}
