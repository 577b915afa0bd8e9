import debounce from 'lodash.debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';
import { AppInput } from './AppInput';
import { IconButton } from './IconButton';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  /** The applied search text. Changing it from outside replaces what was typed. */
  value: string;
  /** Receives the trimmed text after typing pauses. */
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== text.trim()) {
      setText(value);
    }
  }

  const applyText = useEffectEvent((typedText: string) => {
    if (typedText.trim() !== value) {
      onChange(typedText.trim());
    }
  });

  useEffect(() => {
    const applyTextDebounced = debounce(() => {
      applyText(text);
    }, DEBOUNCE_MS);
    applyTextDebounced();
    return (): void => {
      applyTextDebounced.cancel();
    };
  }, [text]);

  function clearText(): void {
    setText('');
    onChange('');
  }

  return (
    <AppInput
      role="searchbox"
      label={label}
      placeholder={label}
      icon={Search}
      value={text}
      onChangeText={setText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      outlineColor={theme.colors.border}
      accessory={
        text !== '' && (
          <IconButton icon={X} label={t('search.clear')} variant="plain" onPress={clearText} />
        )
      }
    />
  );
}
