import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** One line that shrinks to its container, for figures and titles that must never be truncated. */
export function FittedText({ style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      testID="fitted-text"
      style={[style, styles.text]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // A fixed `lineHeight` does not shrink. If rounding makes the view lower than it, iOS finds no
  // font size that fits, and draws the text at 4 pt.
  text: { lineHeight: undefined },
});
