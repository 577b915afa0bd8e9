import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          variant="plain"
          onPress={() => {
            setIsVisible(!isVisible);
          }}
        />
      }
      {...props}
    />
  );
}
