import MailOpen from 'lucide-react-native/icons/mail-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useInvitationLink } from '../../../context/InvitationLinkContext';
import { useIsOnline } from '../../../hooks/useIsOnline';

export function AuthNotices(): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const { pendingCode } = useInvitationLink();

  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      {pendingCode !== null && (
        <Banner
          tone="info"
          icon={MailOpen}
          title={t('invited.title')}
          message={t('invited.message')}
        />
      )}
    </>
  );
}
