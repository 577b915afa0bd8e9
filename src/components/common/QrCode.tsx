import type { ReactElement } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { createStylesHook, useTheme } from '../../theme';

const QR_CODE_SIZE = 184;

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
}

/** Dark on white with a quiet zone in both themes, at error correction level M. */
export function QrCode({ value, label }: QrCodeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QrCodeSvg
        value={value}
        size={QR_CODE_SIZE}
        ecl="M"
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii }) => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
}));
