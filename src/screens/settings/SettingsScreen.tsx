import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Row, RowGroup, SectionHeader, StackScreen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAuth } from '../../hooks/useAuth';
import type { StackScreenProps } from '../../types/navigation';
import { AppearanceSettings } from './components/AppearanceSettings';
import { ProfileRow } from './components/ProfileRow';
import { RegisterSettings } from './components/RegisterSettings';
import { SignOutButton } from './components/SignOutButton';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useServices().deviceInfo;
  const { user } = useAuth();

  return (
    <StackScreen title={t('common:destinations.Settings')}>
      {user && <ProfileRow user={user} />}
      <RegisterSettings />
      <AppearanceSettings />
      <SectionHeader title={t('sections.account')} variant="overline" />
      <RowGroup>
        <Row
          icon={LifeBuoy}
          title={t('contactSupport')}
          hasChevron
          onPress={() => {
            navigation.navigate('Support');
          }}
        />
        <Row
          icon={UserX}
          tone="error"
          title={t('deletion.title')}
          hasChevron
          onPress={() => {
            navigation.navigate('DeleteAccount');
          }}
        />
      </RowGroup>
      <SignOutButton />
      <AppText variant="caption" color="secondary" align="center">
        {t('version', { appVersion })}
      </AppText>
    </StackScreen>
  );
}
