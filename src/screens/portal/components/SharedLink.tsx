import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, Columns, QrCode } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';

/** Renders `url` as a QR code, with copy and share buttons. */
export function SharedLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation(['portal', 'common']);
  const { clipboard, sharing } = useServices();
  const { showToast, showError } = useToast();

  async function copyLink(): Promise<void> {
    await clipboard.writeText(url);
    showToast({ tone: 'success', message: t('link.copied') });
  }

  return (
    <>
      <QrCode value={url} label={t('link.qrCode')} />
      <Columns canWrap>
        <AppButton
          label={t('link.copy')}
          icon={Copy}
          variant="secondary"
          onPress={() => void copyLink().catch(showError)}
        />
        <AppButton
          label={t('link.share')}
          icon={Share}
          size="medium"
          onPress={() => void sharing.shareText(url).catch(showError)}
        />
      </Columns>
    </>
  );
}
