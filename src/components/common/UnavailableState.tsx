import Lock from 'lucide-react-native/icons/lock';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../hooks/useOpenTab';
import { EmptyState } from './EmptyState';

export function UnavailableState({ reason }: { reason: 'wrongRole' | 'moduleOff' }): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={reason === 'wrongRole' ? Lock : ToggleLeft}
      tone="neutral"
      title={t(`states.${reason}.title`)}
      message={t(`states.${reason}.message`)}
      action={{
        label: t('states.wrongRole.action'),
        onPress: () => {
          openTab('Overview');
        },
      }}
    />
  );
}
