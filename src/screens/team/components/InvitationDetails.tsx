import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Membership } from '../../../api/generated';
import { AppButton, AppText, FittedText, QrCode } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { createInvitationLink } from '../../../utils/invitationLink';

/** `invitation` is the response that created the code, since no later response holds it. */
export function InvitationDetails({ invitation }: { invitation: Membership }): ReactElement | null {
  const { t } = useTranslation('team');
  const { network, sharing } = useServices();
  const { showError } = useToast();
  const bazaar = useBazaar();
  const code = invitation.invitationCode;

  if (code === undefined) {
    return null;
  }
  const link = createInvitationLink(network.apiUrl, code);
  const shareText = t('invitation.shareText', { name: bazaar.name, code, link });

  return (
    <>
      <QrCode value={link} label={t('invitation.qrCode')} />
      <View>
        <AppText variant="overline" color="secondary" align="center">
          {t('invitation.code')}
        </AppText>
        <FittedText selectable variant="title" align="center">
          {code}
        </FittedText>
      </View>
      <AppText color="secondary" align="center">
        {t('invitation.message', { email: invitation.invitedEmail })}
      </AppText>
      <AppButton
        label={t('invitation.share')}
        icon={Share}
        variant="secondary"
        onPress={() => void sharing.shareText(shareText).catch(showError)}
      />
    </>
  );
}
