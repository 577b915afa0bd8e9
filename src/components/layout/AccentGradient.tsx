import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../../theme';

export function AccentGradient(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="0%" cy="0%" fx="0%" fy="0%" r="100%">
            <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.13} />
            <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: '100%', height: '40%', pointerEvents: 'none' },
});
