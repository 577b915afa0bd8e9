import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGenerateSettlements } from '../../../api/settlements';
import { AppButton, EmptyState, TabScreen } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useBazaarStatusAction } from '../useBazaarStatusAction';
import { SettlementBanners } from './SettlementBanners';
import type { StepProps } from './stepProps';

export function GenerateStep({ header, list }: StepProps): ReactElement {
  const { t } = useTranslation('settlement');
  const navigation = useNavigation();
  const { settlementMode, nextBazaarId } = useBazaar();
  const generateSettlements = useGenerateSettlements();
  const reopenAction = useBazaarStatusAction('reopen');
  const hasNoVendors = generateSettlements.data?.totals.vendorCount === 0;

  const footer = hasNoVendors ? (
    <AppButton
      label={t('finalize.action')}
      onPress={() => {
        navigation.navigate('Finalization', {});
      }}
    />
  ) : (
    <AppButton
      icon={Calculator}
      label={t('generate.action')}
      isDisabled={list.conflictCount > 0}
      isLoading={generateSettlements.isPending}
      onPress={() => {
        generateSettlements.mutate();
      }}
    />
  );

  return (
    <TabScreen {...header} footer={footer}>
      <SettlementBanners list={list} />
      <EmptyState
        icon={Calculator}
        title={t('generate.title')}
        message={t(hasNoVendors ? 'noVendors.message' : `generate.${settlementMode}`)}
        secondaryAction={nextBazaarId === undefined ? reopenAction : undefined}
      />
    </TabScreen>
  );
}
