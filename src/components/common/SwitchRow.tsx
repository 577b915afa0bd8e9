import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { createStylesHook, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Tile } from './Tile';

interface SwitchRowProps {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {icon && <Tile icon={icon} />}
      {/* The text enlarges the touch target. Screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => {
          onChange(!value);
        }}
        style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
      >
        <AppText variant="rowTitle">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </Pressable>
      <Switch
        accessible
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        color={theme.colors.accentFill}
        hitSlop={theme.spacing.md}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, sizes, opacities }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
}));
