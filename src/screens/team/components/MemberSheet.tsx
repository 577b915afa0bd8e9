import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership, Role } from '../../../api/generated';
import { useChangeRole, useRemoveMember, useResendInvitation } from '../../../api/team';
import { AppButton, Banner, Sheet } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import { useAuth } from '../../../hooks/useAuth';
import { getMemberName } from '../team.model';
import { InvitationDetails } from './InvitationDetails';
import { RoleOptions } from './RoleOptions';

interface MemberSheetProps {
  member: Membership;
  isLastOrganizer: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isLastOrganizer, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const roleChange = useChangeRole();
  const removal = useRemoveMember();
  const resendMutation = useResendInvitation();
  const isCurrentUser = useAuth().user?.id === member.userId;
  const name = getMemberName(member);
  const removalKind = isCurrentUser ? 'self' : member.status;

  async function changeRole(role: Role): Promise<void> {
    if (role === member.role) {
      return;
    }
    const isConfirmed =
      !isCurrentUser ||
      (await requestConfirmation({
        title: t('demotion.title'),
        message: t('demotion.message'),
        confirmLabel: t('demotion.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await roleChange.mutateAsync({ id: member.id, role });
      onClose();
      const message = t('role.changed', { name, role: t(`common:roles.${role}`) });
      showToast({ tone: 'success', message });
    }
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`removal.${removalKind}.title`, { name }),
      message: t(`removal.${removalKind}.message`),
      confirmLabel: t(`removal.${removalKind}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.mutateAsync(member);
      onClose();
      showToast({ tone: 'success', message: t(`removal.${removalKind}.success`, { name }) });
    }
  }

  function renderContent(): ReactElement {
    if (resendMutation.data) {
      return <InvitationDetails invitation={resendMutation.data} />;
    }
    if (isLastOrganizer) {
      return (
        <Banner tone="info" title={t('lastOrganizer.title')} message={t('lastOrganizer.message')} />
      );
    }
    return (
      <>
        <RoleOptions
          value={roleChange.isPending ? roleChange.variables.role : member.role}
          isDisabled={roleChange.isPending}
          onChange={(role) => void changeRole(role).catch(showError)}
        />
        {member.status === 'invited' && (
          <AppButton
            label={t('invitation.resend')}
            icon={Send}
            variant="secondary"
            isLoading={resendMutation.isPending}
            onPress={() => {
              resendMutation.mutate(member.id, { onError: showError });
            }}
          />
        )}
        <AppButton
          label={t(`removal.${removalKind}.action`)}
          icon={UserMinus}
          variant="danger"
          isLoading={removal.isPending}
          onPress={() => void removeMember().catch(showError)}
        />
      </>
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={name}
      subtitle={member.status === 'invited' ? t('invitation.pending') : member.invitedEmail}
    >
      {renderContent()}
    </Sheet>
  );
}
