import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegisterList } from '../../api/registers';
import {
  useFinalizeSettlements,
  useGenerateSettlements,
  useSettlementList,
} from '../../api/settlements';
import {
  AppButton,
  AppText,
  Banner,
  Card,
  QueryContent,
  Row,
  RowGroup,
  StackScreen,
  StaleDataBanner,
} from '../../components';
import { useToast } from '../../context/ToastContext';
import type { StackScreenProps } from '../../types/navigation';
import { ConflictBanner } from '../conflicts/components/ConflictBanner';
import { getIncompleteRegisters } from '../registers/register.model';
import { AmountHeading } from './components/AmountHeading';
import { IncompleteRegisterList } from './components/IncompleteRegisterList';

export function FinalizationScreen({
  navigation,
  route,
}: StackScreenProps<'Finalization'>): ReactElement {
  const { t } = useTranslation('settlement');
  const { showToast } = useToast();
  const listQuery = useSettlementList();
  const registerQuery = useRegisterList();
  const generateSettlements = useGenerateSettlements();
  const finalizeSettlements = useFinalizeSettlements();
  const [ignoredRegisterIds, setIgnoredRegisterIds] = useState<string[]>([]);
  const { settlementIdToPay } = route.params;

  const incompleteRegisters = registerQuery.data && getIncompleteRegisters(registerQuery.data);
  const blockingRegisters =
    registerQuery.data && getIncompleteRegisters(registerQuery.data, ignoredRegisterIds);
  const hasNoConflicts = listQuery.data?.conflictCount === 0;
  const isCurrent = listQuery.data?.isOutdated === false;
  const canFinalize = hasNoConflicts && isCurrent && blockingRegisters?.length === 0;
  const passedChecks = [
    hasNoConflicts && t('checks.noConflicts'),
    isCurrent && t('checks.current'),
    incompleteRegisters?.length === 0 && t('checks.registersComplete'),
  ].filter((title) => title !== false);

  function leaveScreen(): void {
    showToast({ tone: 'success', message: t('finalize.done') });
    if (settlementIdToPay === undefined) {
      navigation.goBack();
    } else {
      navigation.replace('SettlementPayment', { settlementId: settlementIdToPay });
    }
  }

  const footer = (
    <>
      <AppText variant="caption" color="secondary" align="center">
        {t('finalize.consequence')}
      </AppText>
      <AppButton
        icon={Lock}
        label={t('finalize.confirm')}
        isDisabled={!canFinalize}
        isLoading={finalizeSettlements.isPending || generateSettlements.isPending}
        onPress={() => {
          finalizeSettlements.mutate(ignoredRegisterIds, { onSuccess: leaveScreen });
        }}
      />
    </>
  );

  return (
    <StackScreen
      title={t('finalize.action')}
      subtitle={t('finalize.subtitle')}
      footer={listQuery.data && footer}
      onRefresh={() => Promise.all([listQuery.refetch(), registerQuery.refetch()])}
    >
      <QueryContent query={listQuery}>
        {({ totals, conflictCount, isOutdated }) => (
          <>
            <StaleDataBanner query={listQuery} />
            <Card>
              <AmountHeading
                label={t('totals.draft', { count: totals.vendorCount })}
                cents={totals.payoutCents}
              />
            </Card>
            <ConflictBanner conflictCount={conflictCount} />
            {isOutdated && (
              <Banner
                tone="warning"
                title={t('checks.outdated')}
                message={t('checks.outdatedMessage.manual')}
                actions={[{ label: t('regenerate.action'), onPress: generateSettlements.mutate }]}
              />
            )}
            <QueryContent query={registerQuery}>
              {(registers) => (
                <IncompleteRegisterList
                  registers={registers}
                  ignoredRegisterIds={ignoredRegisterIds}
                  onChange={setIgnoredRegisterIds}
                />
              )}
            </QueryContent>
            {passedChecks.length > 0 && (
              <RowGroup>
                {passedChecks.map((title) => (
                  <Row key={title} icon={Check} tone="success" title={title} />
                ))}
              </RowGroup>
            )}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
