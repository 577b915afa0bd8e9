import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '../../api/apiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../i18n/errorMessage';
import { EmptyState } from './EmptyState';
import { UnavailableState } from './UnavailableState';

interface RetryProps {
  onRetry: () => unknown;
}

export function OnlineNeededState({ onRetry }: RetryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('states.onlineNeeded.title')}
      message={t('states.onlineNeeded.message')}
      action={{ label: t('actions.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}

/** Shows the online-needed, wrong-role or generic state, whichever explains `error`. */
export function ErrorState({ error, onRetry }: RetryProps & { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const errorKind = getErrorKind(error);
  const message = getErrorMessage(error);
  useAnnouncement(message);

  if (errorKind === 'network') {
    return <OnlineNeededState onRetry={onRetry} />;
  }
  if (errorKind === 'forbidden') {
    return <UnavailableState reason="wrongRole" />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('states.error.title')}
      message={message}
      action={{ label: t('actions.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
