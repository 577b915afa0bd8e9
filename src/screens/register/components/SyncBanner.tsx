import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useRegister } from '../../../hooks/useRegister';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** Shows the count of sales that the server lacks, and why they wait. */
export function SyncBanner({ hasLink = true }: { hasLink?: boolean }): ReactElement | null {
  const { t } = useTranslation('register');
  const openTab = useOpenTab();
  const { isOnline, unsyncedCount, rejectedCount, pauseReason } = useSyncStatus();
  const canSell = useRegister().sellingBlock === null;

  if (unsyncedCount === 0) {
    return isOnline || !canSell ? null : (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('sync.offline')}
        message={t('sync.offlineMessage')}
      />
    );
  }

  function showOwnSales(): void {
    openTab('Sales', { scope: 'today' });
  }

  const title = t('sync.unsynced', { count: unsyncedCount });
  if (rejectedCount > 0) {
    return (
      <Banner
        tone="error"
        title={title}
        message={t('sync.rejected', { count: rejectedCount })}
        onPress={hasLink ? showOwnSales : undefined}
      />
    );
  }
  const waitingMessage = t(canSell ? 'sync.keepSelling' : 'sync.keepOpen');
  return (
    <Banner
      tone="warning"
      icon={isOnline ? CloudUpload : CloudOff}
      title={title}
      message={pauseReason ? t(`sync.paused.${pauseReason}`) : waitingMessage}
    />
  );
}
