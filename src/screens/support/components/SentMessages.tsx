import MailCheck from 'lucide-react-native/icons/mail-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SupportMessage } from '../../../api/generated';
import { useDeleteSupportMessage, useSupportMessages } from '../../../api/support';
import {
  AppButton,
  AppText,
  QueryContent,
  Row,
  RowGroup,
  SectionHeader,
  Sheet,
  SkeletonRows,
} from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import { useFormatterFor } from '../../../hooks/useFormatter';
import { useDeviceRegion } from '../../bazaars/useDeviceRegion';

export function SentMessages(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const { formatDateTime } = useFormatterFor(useDeviceRegion());
  const query = useSupportMessages();
  const deletion = useDeleteSupportMessage();
  const [openMessage, setOpenMessage] = useState<SupportMessage | null>(null);

  async function deleteMessage({ id, subject }: SupportMessage): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { subject }),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutateAsync(id);
      setOpenMessage(null);
    }
  }

  return (
    <>
      <SectionHeader title={t('history.title')} variant="overline" />
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(messages) =>
          messages.length === 0 ? (
            <AppText color="secondary">{t('history.empty')}</AppText>
          ) : (
            <RowGroup>
              {messages.map((message) => (
                <Row
                  key={message.id}
                  icon={MailCheck}
                  tone="neutral"
                  title={message.subject}
                  caption={formatDateTime(message.sentAt)}
                  hasChevron
                  onPress={() => {
                    setOpenMessage(message);
                  }}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {openMessage && (
        <Sheet
          isOpen
          title={openMessage.subject}
          subtitle={formatDateTime(openMessage.sentAt)}
          onClose={() => {
            setOpenMessage(null);
          }}
        >
          <AppText selectable>{openMessage.body}</AppText>
          <AppButton
            label={t('deletion.action')}
            icon={Trash}
            variant="danger"
            isLoading={deletion.isPending}
            onPress={() => void deleteMessage(openMessage).catch(showError)}
          />
        </Sheet>
      )}
    </>
  );
}
