import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText, Card, Icon } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { createStylesHook, useTheme } from '../../../theme';

export function BazaarChip(): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { spacing } = useTheme();
  const { width } = useWindowDimensions();
  const navigation = useNavigation();
  const { name } = useBazaar();

  return (
    <Card
      aria-label={t('switchBazaar', { name })}
      onPress={() => {
        navigation.navigate('Bazaars');
      }}
      style={[styles.chip, { maxWidth: width / 2 - spacing.page }]}
    >
      <AppText variant="label" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <Icon icon={ChevronDown} size="small" />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing, radii, sizes }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  name: { flexShrink: 1 },
}));
