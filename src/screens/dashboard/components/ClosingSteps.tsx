import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { getDestination } from '../../../navigation/destinations';

/** The organizer's next steps after the sale has closed. */
export function ClosingSteps({ status }: { status: 'closed' | 'settled' }): ReactElement {
  const { t } = useTranslation(['common', 'dashboard']);
  const bazaar = useBazaar();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const copyDestination = getDestination('CopyBazaar', bazaar);

  return (
    <RowGroup>
      <Row
        icon={HandCoins}
        title={t(`dashboard:closing.${status}.title`)}
        caption={t(`dashboard:closing.${status}.hint`)}
        hasChevron
        isHighlighted
        onPress={() => {
          openTab('Settlement');
        }}
      />
      {bazaar.nextBazaarId === undefined && (
        <Row
          icon={copyDestination.icon}
          tone="neutral"
          title={t(copyDestination.labelKey)}
          caption={t('dashboard:closing.copyHint')}
          hasChevron
          onPress={() => {
            navigation.navigate('CopyBazaar');
          }}
        />
      )}
    </RowGroup>
  );
}
