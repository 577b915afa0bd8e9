import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickActions, type QuickAction } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { getDestination } from '../../../navigation/destinations';

const tabNames = ['Labels', 'Settlement', 'Reports', 'Team'] as const;

/** The organizer's tabs that the bar groups under More. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const bazaar = useBazaar();
  const openTab = useOpenTab();

  const actions = tabNames
    .filter((name) => name !== 'Labels' || bazaar.useLabels)
    .map((name): QuickAction => {
      const { icon, tone, labelKey } = getDestination(name, bazaar);
      return {
        label: t(labelKey),
        icon,
        tone,
        onPress: (): void => {
          openTab(name);
        },
      };
    });

  return <QuickActions actions={actions} />;
}
