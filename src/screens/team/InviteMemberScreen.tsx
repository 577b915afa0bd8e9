import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { object, string } from 'yup';

import type { Membership, MembershipCreate, Role } from '../../api/generated';
import { useInviteMember } from '../../api/team';
import {
  AppButton,
  Card,
  FieldFrame,
  FormScreen,
  StackScreen,
  TextField,
  useAppForm,
} from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBazaar } from '../../hooks/useBazaar';
import type { StackScreenProps } from '../../types/navigation';
import { createEmailSchema } from '../../utils/fieldSchemas';
import { InvitationDetails } from './components/InvitationDetails';
import { RoleOptions } from './components/RoleOptions';

const schema = object({
  invitedEmail: createEmailSchema({ isRequired: true }),
  role: string<Role>().required(),
});

export function InviteMemberScreen({ navigation }: StackScreenProps<'InviteMember'>): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const [invitation, setInvitation] = useState<Membership | null>(null);
  useAnnouncement(invitation ? t('invite.sent') : undefined);

  if (!invitation) {
    return <InvitationForm onInvited={setInvitation} />;
  }
  return (
    <StackScreen
      title={t('invite.sent')}
      subtitle={t(`common:roles.${invitation.role}`)}
      footer={
        <AppButton
          label={t('common:actions.done')}
          onPress={() => {
            navigation.goBack();
          }}
        />
      }
    >
      <Card>
        <InvitationDetails invitation={invitation} />
      </Card>
      <AppButton
        label={t('invite.another')}
        variant="text"
        onPress={() => {
          setInvitation(null);
        }}
      />
    </StackScreen>
  );
}

function InvitationForm({
  onInvited,
}: {
  onInvited: (invitation: Membership) => void;
}): ReactElement {
  const { t } = useTranslation('team');
  const bazaar = useBazaar();
  const inviteMutation = useInviteMember();
  const [idsByInvitation] = useState(() => new Map<string, string>());

  /** Repeats the `id` for the same values, so that a submit after a lost response is a retry. */
  function sendInvitation(values: Omit<MembershipCreate, 'id'>): Promise<Membership> {
    const key = `${values.role} ${values.invitedEmail.toLowerCase()}`;
    const id = idsByInvitation.get(key) ?? createUuid();
    idsByInvitation.set(key, id);
    return inviteMutation.mutateAsync({ id, ...values });
  }

  const form = useAppForm({
    schema,
    defaultValues: { invitedEmail: '', role: 'cashier' },
    onSubmit: sendInvitation,
    onSuccess: onInvited,
    errorFields: { membership_duplicate: 'invitedEmail' },
  });
  const {
    field: { value: role, onChange: setRole },
  } = useController({ control: form.control, name: 'role' });

  return (
    <FormScreen
      title={t('invite.title')}
      subtitle={bazaar.name}
      form={form}
      submitLabel={t('invite.submit')}
      submitIcon={Send}
    >
      <TextField
        control={form.control}
        name="invitedEmail"
        label={t('invite.email')}
        hint={t('invite.emailHint')}
        kind="email"
        enterKeyHint="done"
      />
      <FieldFrame label={t('role.label')}>
        <RoleOptions value={role} onChange={setRole} />
      </FieldFrame>
    </FormScreen>
  );
}
