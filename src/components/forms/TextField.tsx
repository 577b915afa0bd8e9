import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppInput, type AppInputProps } from '../common/AppInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** The keyboard and text assistance for each kind of content. */
const inputPresets = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  code: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
} satisfies Record<string, Partial<AppInputProps>>;

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<AppInputProps, 'value' | 'onChangeText' | 'hasError' | 'ref'> {
  kind?: keyof typeof inputPresets;
  /** Turns the return key into "next", and keeps the keyboard open. */
  onNext?: () => void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  kind = 'text',
  onNext,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const enterKeyHint = onNext ? 'next' : inputProps.enterKeyHint;
  // React Native labels the button above an iOS number pad in English only.
  const enterKeyLabel =
    enterKeyHint === 'next' || enterKeyHint === 'done' ? t(`actions.${enterKeyHint}`) : undefined;

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={error?.message}>
      <AppInput
        ref={ref}
        label={label}
        accessibilityHint={error?.message ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={error !== undefined}
        autoComplete="off"
        {...inputPresets[kind]}
        enterKeyHint={enterKeyHint}
        inputAccessoryViewButtonLabel={enterKeyLabel}
        {...(onNext && { submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...inputProps}
      />
    </FieldFrame>
  );
}
