import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, TextInput } from 'react-native';

import { createWedgeDecoder } from './wedgeDecoder';

const FOCUS_RETRY_INTERVAL_MS = 200;

interface ScannerFieldProps {
  onScan: (text: string) => void;
}

/**
 * A hidden field that receives the keys of a laser scanner. It holds the focus while its screen is
 * focused, so it must be unmounted while another input is in use.
 */
export function ScannerField({ onScan }: ScannerFieldProps): ReactElement | null {
  return useIsFocused() ? <FocusedField onScan={onScan} /> : null;
}

function FocusedField({ onScan }: ScannerFieldProps): ReactElement {
  const { t } = useTranslation('register');
  const inputRef = useRef<TextInput>(null);
  const hasFocusRef = useRef(false);
  const [decoder] = useState(createWedgeDecoder);

  useEffect(() => {
    // A native focus request fails silently during a screen transition. React Native then regards
    // the field as focused, and ignores focus() until blur() is called.
    function requestFocus(): void {
      inputRef.current?.blur();
      inputRef.current?.focus();
    }
    const timer = setInterval(() => {
      if (!hasFocusRef.current) {
        requestFocus();
      }
    }, FOCUS_RETRY_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        requestFocus();
      }
    });
    return (): void => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  function emitScans(scans: string[]): void {
    for (const text of scans) {
      inputRef.current?.clear();
      onScan(text);
    }
  }

  // Uncontrolled: a scanner types faster than React renders.
  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scanner.input')}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      spellCheck={false}
      submitBehavior="submit"
      onFocus={() => {
        hasFocusRef.current = true;
      }}
      onBlur={() => {
        hasFocusRef.current = false;
        inputRef.current?.focus();
      }}
      onChangeText={(text) => {
        emitScans(decoder.decodeChange(text));
      }}
      onSubmitEditing={({ nativeEvent }) => {
        emitScans(decoder.decodeSubmission(nativeEvent.text));
      }}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  // Android refuses the focus to a view without a size. Taking the focus scrolls the field into
  // view, so it lies at the end of the register's notices, where a refusal is.
  field: { position: 'absolute', bottom: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
