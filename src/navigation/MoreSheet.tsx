import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickActions, Sheet } from '../components';
import { useBazaar } from '../hooks/useBazaar';
import { useOpenTab } from '../hooks/useOpenTab';
import { joinCaption } from '../utils/text';
import type { DestinationName } from './destinations';
import { getMoreDestinations, isTabName } from './moreDestinations';

interface MoreSheetProps {
  isOpen: boolean;
  onClose: () => void;
  activeName: string | undefined;
}

export function MoreSheet({ isOpen, onClose, activeName }: MoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const bazaar = useBazaar();
  const navigation = useNavigation();
  const openTab = useOpenTab();

  function openDestination(name: DestinationName): void {
    onClose();
    if (isTabName(name)) {
      openTab(name);
    } else {
      navigation.navigate(name);
    }
  }

  return (
    <Sheet
      title={t('tabs.More')}
      subtitle={joinCaption(bazaar.name, t(`roles.${bazaar.role}`))}
      isOpen={isOpen}
      onClose={onClose}
    >
      <QuickActions
        layout="grid"
        actions={getMoreDestinations(bazaar).map(({ name, icon, tone, labelKey }) => ({
          label: t(labelKey),
          icon,
          tone,
          isHighlighted: name === activeName,
          onPress: (): void => {
            openDestination(name);
          },
        }))}
      />
    </Sheet>
  );
}
