import HandCoins from 'lucide-react-native/icons/hand-coins';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { VendorMailing, VendorMailingKind } from '../../../api/generated';
import { useCreateVendorMailing } from '../../../api/portal';
import { Row } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import { useBazaar } from '../../../hooks/useBazaar';

const ICONS = { links: Mail, results: HandCoins };

export function MailingRow({ kind }: { kind: VendorMailingKind }): ReactElement {
  const { t } = useTranslation('portal');
  const { status } = useBazaar();
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const createMailing = useCreateVendorMailing();
  // The id changes only after a success, so repeating a failed request sends no mail twice.
  const [id, setId] = useState(() => createUuid());
  const isAvailable = kind === 'links' || status === 'settled';

  function formatResult({ recipientCount, skippedCount }: VendorMailing): string {
    const sentText = t('mailing.sent', { count: recipientCount });
    return skippedCount === 0
      ? sentText
      : `${sentText} ${t('mailing.skipped', { count: skippedCount })}`;
  }

  async function confirmMailing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`mailing.${kind}.question`),
      message: t(`mailing.${kind}.message`),
      confirmLabel: t('mailing.send'),
    });
    if (isConfirmed) {
      const mailing = await createMailing.mutateAsync({ id, kind });
      const tone = mailing.skippedCount === 0 ? 'success' : 'warning';
      showToast({ tone, message: formatResult(mailing) });
      setId(createUuid());
    }
  }

  const description = isAvailable ? t(`mailing.${kind}.caption`) : t('mailing.notFinal');
  return (
    <Row
      icon={ICONS[kind]}
      tone={isAvailable ? 'accent' : 'neutral'}
      title={t(`mailing.${kind}.title`)}
      caption={createMailing.data ? formatResult(createMailing.data) : description}
      hasChevron={isAvailable}
      isDisabled={createMailing.isPending}
      onPress={isAvailable ? (): void => void confirmMailing().catch(showError) : undefined}
    />
  );
}
