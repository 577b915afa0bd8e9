import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, FittedText } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** The longest text that fits a 360 pt screen at the display size. */
const MAX_DISPLAY_LENGTH = 11;

/** Renders `amount` as the screen's heading, and announces it with `label`. */
export function HeadlineAmount({ label, amount }: { label: string; amount: string }): ReactElement {
  const description = `${label} ${amount}`;
  useAnnouncement(description);

  return (
    <View accessible role="heading" aria-label={description}>
      <AppText variant="overline" color="secondary" align="center">
        {label}
      </AppText>
      <FittedText
        variant={amount.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display'}
        align="center"
      >
        {amount}
      </FittedText>
    </View>
  );
}
