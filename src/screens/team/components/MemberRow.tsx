import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '../../../api/generated';
import { Badge, Row, StatusBadge } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useAuth } from '../../../hooks/useAuth';
import { getInitials, joinCaption } from '../../../utils/text';
import { getMemberName, isInvitationExpired } from '../team.model';

interface MemberRowProps {
  member: Membership;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { clock } = useServices();
  const { user } = useAuth();
  const name = getMemberName(member);
  const isInvited = member.status === 'invited';

  return (
    <Row
      icon={isInvited ? Mail : undefined}
      tileText={getInitials(name)}
      tone={isInvited ? 'neutral' : 'accent'}
      title={name}
      caption={joinCaption(
        t(`common:roles.${member.role}`),
        member.userId === user?.id && t('you'),
      )}
      badge={
        isInvitationExpired(member, clock.now()) ? (
          <Badge label={t('invitation.expired')} tone="warning" />
        ) : (
          <StatusBadge status={member.status} />
        )
      }
      onPress={onPress}
    />
  );
}
