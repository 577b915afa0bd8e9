import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';

export function ConflictBanner({ conflictCount }: { conflictCount: number }): ReactElement | null {
  const { t } = useTranslation('settlement');
  const navigation = useNavigation();
  if (conflictCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={t('checks.conflicts', { count: conflictCount })}
      message={t('checks.conflictsMessage')}
      onPress={() => {
        navigation.navigate('Conflicts');
      }}
    />
  );
}
