import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  Banner,
  Card,
  DetailLine,
  EmptyState,
  SkeletonRows,
  type Action,
} from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { useCart } from '../../../hooks/useCart';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useRegister } from '../../../hooks/useRegister';
import type { SellingBlock } from '../../../sync/types';
import { createStylesHook } from '../../../theme';
import { NextBazaarBanner } from '../../bazaars/components/NextBazaarBanner';
import { ClosingCountSheet } from './ClosingCountSheet';
import { FloatSheet } from './FloatSheet';

const blockIcons = {
  wrongRole: Lock,
  bazaarNotOpen: Clock,
  bazaarClosed: Lock,
  registerClosed: Lock,
  awaitingServer: WifiOff,
};

/** Says why the register cannot sell, and offers what can be done meanwhile. */
export function BlockedState({ reason }: { reason: SellingBlock }): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const styles = useStyles();
  const { role } = useBazaar();
  const { floatCents, countedCents, reopenRegister } = useRegister();
  const { lines } = useCart();
  const { formatAmount } = useFormatter();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const openTab = useOpenTab();
  const [sheet, setSheet] = useState<'float' | 'count' | null>(null);

  if (reason === 'awaitingServer' && isOnline) {
    return <SkeletonRows rowCount={3} />;
  }

  function createTabAction(tab: 'Overview' | 'Settlement' | 'Sales'): Action {
    return {
      label: t(`blocked.goTo.${tab}`),
      onPress: (): void => {
        openTab(tab);
      },
    };
  }

  function getActions(): [Action, Action?] {
    const countAction = {
      label: t('closing.count'),
      onPress: (): void => {
        setSheet('count');
      },
    };
    switch (reason) {
      case 'bazaarClosed':
        return [createTabAction(role === 'organizer' ? 'Settlement' : 'Sales'), countAction];
      case 'registerClosed':
        return [
          { label: t('blocked.reopen'), onPress: () => void reopenRegister().catch(showError) },
          countAction,
        ];
      case 'bazaarNotOpen':
        return [
          createTabAction('Overview'),
          {
            label: t('float.title'),
            onPress: (): void => {
              setSheet('float');
            },
          },
        ];
      case 'awaitingServer':
      case 'wrongRole':
        return [createTabAction('Overview')];
    }
  }

  function closeSheet(): void {
    setSheet(null);
  }

  const [action, secondaryAction] = getActions();
  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
      <NextBazaarBanner />
      {lines.length > 0 && (
        <Banner tone="info" title={t('blocked.unpaidCart', { count: lines.length })} />
      )}
      <EmptyState
        icon={blockIcons[reason]}
        tone={reason === 'bazaarNotOpen' ? 'info' : 'warning'}
        title={t(`blocked.${reason}.title`)}
        message={t(`blocked.${reason}.message`)}
        action={action}
        secondaryAction={secondaryAction}
      />
      {(floatCents !== null || countedCents !== null) && (
        <Card>
          {floatCents !== null && (
            <DetailLine label={t('float.label')} value={formatAmount(floatCents)} />
          )}
          {countedCents !== null && (
            <DetailLine label={t('closing.label')} value={formatAmount(countedCents)} />
          )}
        </Card>
      )}
      {sheet === 'float' && <FloatSheet onClose={closeSheet} />}
      {sheet === 'count' && <ClosingCountSheet onClose={closeSheet} />}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.lg },
}));
