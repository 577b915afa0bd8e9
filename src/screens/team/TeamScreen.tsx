import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeam } from '../../api/team';
import { AppButton, Banner, ListScreen } from '../../components';
import type { TabScreenProps } from '../../types/navigation';
import { MemberRow } from './components/MemberRow';
import { MemberSheet } from './components/MemberSheet';
import { isLastOrganizer } from './team.model';

export function TeamScreen({ navigation }: TabScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const query = useTeam();
  const team = query.data;
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = team?.find(({ id }) => id === selectedMemberId);
  const introduction = { icon: UserPlus, title: t('empty.title'), message: t('empty.message') };

  return (
    <ListScreen
      title={t('common:destinations.Team')}
      subtitle={team ? t('count', { count: team.length }) : null}
      header={team?.length === 1 && <Banner tone="info" {...introduction} />}
      items={team}
      query={query}
      renderItem={(member) => (
        <MemberRow
          member={member}
          onPress={() => {
            setSelectedMemberId(member.id);
          }}
        />
      )}
      emptyState={introduction}
      footer={
        <AppButton
          label={t('invite.title')}
          icon={UserPlus}
          onPress={() => {
            navigation.navigate('InviteMember');
          }}
        />
      }
    >
      {team && selectedMember && (
        <MemberSheet
          member={selectedMember}
          isLastOrganizer={isLastOrganizer(selectedMember, team)}
          onClose={() => {
            setSelectedMemberId(null);
          }}
        />
      )}
    </ListScreen>
  );
}
