import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook } from '../../theme';
import { getDecimalSeparator } from '../../utils/numberFormat';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const digitRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;

export type KeypadKey = (typeof digitRows)[number][number] | '0' | '.' | '/' | 'backspace';

interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
  /** Called on a long press of the backspace key. */
  onClear?: () => void;
  /** The key left of 0. The decimal key shows the locale's separator and always reports `.`. */
  extraKey?: '.' | '/' | null;
}

/** An in-app keypad, because a paired scanner hides the system keyboard. */
export function Keypad({ onKeyPress, onClear, extraKey = '.' }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const decimalSeparator = getDecimalSeparator(useLocale());
  const isCompact = useIsCompactHeight();
  const rows: readonly (readonly (KeypadKey | null)[])[] = [
    ...digitRows,
    [extraKey, '0', 'backspace'],
  ];
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('keypad.decimal'),
    '/': t('keypad.slash'),
    backspace: t('keypad.backspace'),
  };

  function renderKey(key: KeypadKey | null): ReactElement {
    if (key === null) {
      return <View key="spacer" style={styles.spacer} />;
    }
    return (
      <Touchable
        key={key}
        aria-label={labels[key] ?? key}
        onPress={() => {
          onKeyPress(key);
        }}
        onLongPress={key === 'backspace' ? onClear : undefined}
        style={[styles.key, isCompact && styles.compactKey]}
      >
        {key === 'backspace' ? (
          <Icon icon={Delete} size="large" />
        ) : (
          <AppText variant="figureSmall">{key === '.' ? decimalSeparator : key}</AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii, sizes }) => ({
  keypad: { gap: spacing.sm },
  compactKeypad: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  spacer: { flex: 1 },
  key: {
    flex: 1,
    height: sizes.mainControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  compactKey: { height: sizes.touchTarget },
}));
