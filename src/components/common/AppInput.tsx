import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { createStylesHook, MAX_FONT_SCALE, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IsInSheetContext } from './Sheet';

export interface AppInputProps extends Omit<TextInputProps, 'label' | 'ref' | 'error' | 'style'> {
  /** The accessible name. */
  label: string;
  icon?: LucideIcon;
  /** A unit at the end of the input, such as `%`. */
  suffix?: string;
  /** An icon button at the end of the input. */
  accessory?: ReactNode;
  hasError?: boolean;
  isDisabled?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** The sheet moves above the keyboard only for its own input component. */
function renderSheetInput(props: object): ReactElement {
  return <BottomSheetTextInput {...props} />;
}

export function AppInput({
  label,
  icon,
  suffix,
  accessory,
  hasError = false,
  isDisabled = false,
  ref,
  ...inputProps
}: AppInputProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isInSheet = useContext(IsInSheetContext);
  const hasKeyboard = inputProps.showSoftInputOnFocus !== false;

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        error={hasError}
        editable={!isDisabled}
        textColor={isDisabled ? theme.colors.secondary : theme.colors.text}
        placeholderTextColor={theme.colors.secondary}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        render={isInSheet && hasKeyboard ? renderSheetInput : undefined}
        style={[
          styles.input,
          !inputProps.multiline && styles.singleLine,
          isDisabled && styles.disabled,
        ]}
        outlineStyle={styles.outline}
        contentStyle={[
          inputProps.multiline && styles.multiline,
          icon && styles.afterIcon,
          (suffix !== undefined || Boolean(accessory)) && styles.beforeAccessory,
        ]}
        {...inputProps}
      />
      {icon && (
        <View style={[styles.adornment, styles.icon]}>
          <Icon icon={icon} color="secondary" />
        </View>
      )}
      {suffix !== undefined && (
        <View style={[styles.adornment, styles.suffix]}>
          <AppText color="secondary">{suffix}</AppText>
        </View>
      )}
      {Boolean(accessory) && <View style={[styles.adornment, styles.accessory]}>{accessory}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, typography, spacing, radii, sizes }) => ({
  input: { ...typography.input, backgroundColor: colors.surface },
  singleLine: { height: sizes.control },
  multiline: {
    minHeight: sizes.control * 2.5,
    maxHeight: sizes.control * 5,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  disabled: { backgroundColor: colors.raised },
  outline: { borderRadius: radii.control },
  afterIcon: { marginLeft: sizes.touchTarget - spacing.lg },
  beforeAccessory: { marginRight: sizes.control - spacing.lg },
  adornment: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: spacing.lg, pointerEvents: 'none' },
  suffix: { right: spacing.md, pointerEvents: 'none' },
  accessory: { right: spacing.xs },
}));
