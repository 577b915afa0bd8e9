import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Sheet, Tile } from '../components';
import { useBazaar } from '../hooks/useBazaar';
import { useOpenTab } from '../hooks/useOpenTab';
import { createStylesHook } from '../theme';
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
  const styles = useStyles();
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
      <View style={styles.grid}>
        {getMoreDestinations(bazaar).map(({ name, icon, labelKey }) => (
          <Card
            key={name}
            isHighlighted={name === activeName}
            onPress={() => {
              openDestination(name);
            }}
            style={styles.destination}
          >
            <Tile icon={icon} />
            <AppText variant="label" style={styles.label}>
              {t(labelKey)}
            </AppText>
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Two to a line, unless a long label or large text needs the whole width.
  destination: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '48.5%',
    maxWidth: '100%',
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
