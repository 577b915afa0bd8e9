import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { QueryStatus } from '../../types/queryStatus';
import { Banner } from './Banner';

/** Says why the data on screen may be outdated: the device is offline, or a refresh failed. */
export function StaleDataBanner({ query }: { query: QueryStatus }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline(query.error);

  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t('states.offline.title')}
        message={t('states.offline.message')}
      />
    );
  }
  if (query.error) {
    return (
      <Banner
        tone="error"
        title={t('states.refreshFailed.title')}
        message={getErrorMessage(query.error)}
        actions={[{ label: t('actions.retry'), onPress: () => void query.refetch() }]}
      />
    );
  }
  return null;
}
