import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, FittedText } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';

/** The figure that the cashier says aloud. */
export function HeadlineAmount({ label, cents }: { label: string; cents: number }): ReactElement {
  const amount = useFormatter().formatAmount(cents);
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
