import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChangeBazaarStatus } from '../../../api/bazaars';
import type { Summary } from '../../../api/generated';
import { AppButton, AppText, ProgressBar, Row, RowGroup, StatusBadge } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { getDestination } from '../../../navigation/destinations';
import { createStylesHook } from '../../../theme';
import { getSetupSteps, type SetupStep } from '../dashboard.model';

export function SetupChecklist({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const bazaar = useBazaar();
  const openTab = useOpenTab();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const statusChange = useChangeBazaarStatus();
  const steps = getSetupSteps(bazaar, summary);
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);
  const progressText = t('setup.progress', { doneCount, stepCount: steps.length });

  function getCaption({ tab, isDone, count }: SetupStep): string {
    if (isDone) {
      return t(`setup.${tab}.done`, { count });
    }
    return tab === 'Labels' && count > 0
      ? t('setup.Labels.missing', { count })
      : t(`setup.${tab}.hint`);
  }

  async function confirmOpening(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('opening.title', { name: bazaar.name }),
      message: t('opening.message'),
      confirmLabel: t('opening.confirm'),
      cancelLabel: t('opening.cancel'),
    });
    if (isConfirmed) {
      await statusChange.mutateAsync('open');
      showToast({
        tone: 'success',
        message: t('opening.success'),
        action: {
          label: t('startSelling'),
          onPress: () => {
            openTab('Register');
          },
        },
      });
    }
  }

  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <View style={styles.titles}>
            <AppText role="heading" variant="section">
              {t('setup.title')}
            </AppText>
            <AppText variant="caption" color="secondary">
              {progressText}
            </AppText>
          </View>
          <StatusBadge status={bazaar.status} />
        </View>
        <ProgressBar label={progressText} progress={doneCount / steps.length} />
      </View>
      {steps.map((step) => (
        <Row
          key={step.tab}
          icon={step.isDone ? Check : getDestination(step.tab, bazaar).icon}
          tone={step.isDone ? 'success' : 'accent'}
          title={t(`setup.${step.tab}.title`)}
          caption={getCaption(step)}
          hasChevron
          isHighlighted={step === nextStep}
          onPress={() => {
            openTab(step.tab);
          }}
        />
      ))}
      <AppButton
        label={t('opening.action')}
        icon={DoorOpen}
        // The Team step is optional, so the button is primary once the other steps are done.
        variant={nextStep === undefined || nextStep.tab === 'Team' ? 'primary' : 'secondary'}
        size="large"
        isLoading={statusChange.isPending}
        onPress={() => void confirmOpening().catch(showError)}
        style={styles.button}
      />
    </RowGroup>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { gap: spacing.md, padding: spacing.lg },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  button: { margin: spacing.md },
}));
