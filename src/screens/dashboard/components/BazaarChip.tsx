import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Icon } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { createStylesHook } from '../../../theme';

export function BazaarChip(): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const navigation = useNavigation();
  const { name } = useBazaar();

  return (
    <Card
      aria-label={t('switchBazaar', { name })}
      onPress={() => {
        navigation.navigate('Bazaars');
      }}
      style={styles.chip}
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
    maxWidth: sizes.mainControl * 3,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  name: { flexShrink: 1 },
}));
