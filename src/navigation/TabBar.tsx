import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { FittedText, Icon, Touchable } from '../components';
import { useBazaar } from '../hooks/useBazaar';
import { useDisclosure } from '../hooks/useDisclosure';
import { createStylesHook } from '../theme';
import { barTabsByRole, getDestination } from './destinations';
import { MoreSheet } from './MoreSheet';

// iOS has no accessibility trait for `tab`, so VoiceOver would read the label as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bazaar = useBazaar();
  const moreSheet = useDisclosure();
  const barNames = barTabsByRole[bazaar.role];
  const activeName = state.routes[state.index]?.name;

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {barNames.map((name) => {
        const { icon, labelKey } = getDestination(name, bazaar);
        const hasShortLabel = name === 'Sales' || name === 'Lookup';
        return (
          <TabButton
            key={name}
            icon={icon}
            label={t(hasShortLabel ? `tabs.${name}` : labelKey)}
            isSelected={name === activeName}
            onPress={() => {
              navigation.navigate(name);
            }}
          />
        );
      })}
      <TabButton
        icon={Ellipsis}
        label={t('tabs.More')}
        isSelected={barNames.every((name) => name !== activeName)}
        onPress={moreSheet.onOpen}
      />
      <MoreSheet isOpen={moreSheet.isOpen} onClose={moreSheet.onClose} activeName={activeName} />
    </View>
  );
}

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ icon, label, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable role={TAB_ROLE} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} />
      </View>
      <FittedText variant="badge" color={color}>
        {label}
      </FittedText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tints, spacing, radii, sizes }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  indicator: {
    width: sizes.control,
    height: spacing.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: tints.accent },
}));
