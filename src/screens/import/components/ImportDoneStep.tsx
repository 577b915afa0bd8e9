import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, EmptyState, StackScreen } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBazaar } from '../../../hooks/useBazaar';
import type { ImportTarget } from '../../../types/catalogRoutes';

interface ImportDoneStepProps {
  title: string;
  subtitle: string;
  target: ImportTarget;
  count: number;
}

export function ImportDoneStep({
  target: { kind, vendorId },
  count,
  ...headerProps
}: ImportDoneStepProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const navigation = useNavigation();
  const { useLabels } = useBazaar();
  const resultText = t(`${kind}.imported`, { count });
  useAnnouncement(resultText);

  const footer = (
    <>
      {kind === 'items' && useLabels && (
        <AppButton
          label={t('printLabels')}
          icon={Printer}
          variant="secondary"
          onPress={() => {
            navigation.dispatch(StackActions.replace('LabelPrint', { vendorId }));
          }}
        />
      )}
      <AppButton
        label={t('common:actions.done')}
        onPress={() => {
          navigation.goBack();
        }}
      />
    </>
  );

  return (
    <StackScreen footer={footer} {...headerProps}>
      <EmptyState icon={Check} tone="success" title={resultText} message={t(`${kind}.nextStep`)} />
    </StackScreen>
  );
}
