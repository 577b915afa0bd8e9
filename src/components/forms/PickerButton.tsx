import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createStylesHook } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon: LucideIcon;
  hasError?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  hasError = false,
  isDisabled,
  onPress,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = valueText ?? placeholder ?? t('fields.choose');

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      isDisabled={isDisabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.button, hasError && styles.invalid]}
    >
      <AppText
        variant="input"
        color={valueText === undefined ? 'secondary' : 'text'}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon icon={icon} color="secondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.errorFill },
  text: { flex: 1 },
}));
