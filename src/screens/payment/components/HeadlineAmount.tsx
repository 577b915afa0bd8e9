import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, FittedText } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** Renders `amount` as the screen's heading, and announces it with `label`. */
export function HeadlineAmount({ label, amount }: { label: string; amount: string }): ReactElement {
  const description = `${label} ${amount}`;
  useAnnouncement(description);

  return (
    <View accessible role="heading" aria-label={description}>
      <AppText variant="overline" color="secondary" align="center">
        {label}
      </AppText>
      <FittedText variant="display" align="center">
        {amount}
      </FittedText>
    </View>
  );
}
