import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '../../../api/apiError';
import { useCreatePortalLink, useRevokePortalLink } from '../../../api/portal';
import { AppButton, AppText, ErrorState, Sheet, SkeletonRows } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import type { VendorSummary } from '../../../types/catalog';
import { formatVendorCaption, getVendorName } from '../../vendors/vendor.view';
import { SharedLink } from './SharedLink';

interface VendorLinkSheetProps {
  vendor: VendorSummary;
  onClose: () => void;
}

export function VendorLinkSheet({ vendor, onClose }: VendorLinkSheetProps): ReactElement {
  const { t } = useTranslation('portal');
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const { mutate: createLink, data: link, error } = useCreatePortalLink(vendor.id);
  const revokeLink = useRevokePortalLink(vendor.id);
  // A link that shows an earlier payout is refused to a helper, who can still revoke it.
  const canRevoke = link !== undefined || getErrorKind(error) === 'forbidden';

  useEffect(() => {
    createLink();
  }, [createLink]);

  async function confirmRevocation(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('revoke.title', { name: getVendorName(vendor) }),
      message: t('revoke.message'),
      confirmLabel: t('revoke.action'),
      cancelLabel: t('revoke.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeLink.mutateAsync();
      showToast({ tone: 'success', message: t('revoke.done') });
    }
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('vendorLink.title')}
      subtitle={formatVendorCaption(vendor)}
    >
      {error && <ErrorState error={error} onRetry={createLink} />}
      {!error && !link && <SkeletonRows rowCount={4} />}
      {link && (
        <>
          <AppText color="secondary">{t('vendorLink.message')}</AppText>
          <SharedLink url={link.url} />
        </>
      )}
      {canRevoke && (
        <AppButton
          label={t('revoke.action')}
          icon={Unlink}
          variant="danger"
          onPress={() => void confirmRevocation().catch(showError)}
        />
      )}
    </Sheet>
  );
}
