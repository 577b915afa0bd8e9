import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCatalogStatus } from '../../../hooks/useLocalCatalog';
import { useRegister } from '../../../hooks/useRegister';

const appearances = {
  ready: { icon: CloudCheck, tone: 'success' },
  preparing: { icon: CloudDownload, tone: 'info' },
  notReady: { icon: CloudOff, tone: 'warning' },
} as const;

export function OfflineReadiness(): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { formatPercentage } = useFormatter();
  const { isReadyToSellOffline, downloadProgress } = useCatalogStatus();
  const { sellingBlock } = useRegister();
  const unreadyState = useIsOnline() ? 'preparing' : 'notReady';
  const state = isReadyToSellOffline ? 'ready' : unreadyState;

  if (sellingBlock === 'registerClosed') {
    return null;
  }
  return (
    <Row
      {...appearances[state]}
      title={t(`readiness.${state}.title`)}
      caption={t(`readiness.${state}.hint`)}
      amount={
        downloadProgress === null ? undefined : formatPercentage(Math.round(downloadProgress * 100))
      }
    />
  );
}
