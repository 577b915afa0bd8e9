import Lock from 'lucide-react-native/icons/lock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeBazaarStatus, useCopyBazaar, useSummary } from '../../api/bazaars';
import type { BazaarCopy } from '../../api/generated';
import { useRegisterList } from '../../api/registers';
import {
  AppButton,
  EmptyState,
  QueryContent,
  StackScreen,
  StaleDataBanner,
} from '../../components';
import { useToast } from '../../context/ToastContext';
import { useBazaar } from '../../hooks/useBazaar';
import type { StackScreenProps } from '../../types/navigation';
import { ConflictBanner } from '../conflicts/components/ConflictBanner';
import { getIncompleteRegisters } from '../registers/register.model';
import { IncompleteRegisterList } from '../settlement/components/IncompleteRegisterList';
import { useSwitchToCopy } from './useSwitchToCopy';

/** The checks before unsold items move to a copy, so that nothing sold is carried over. */
export function CarryOverScreen({ route }: StackScreenProps<'CarryOver'>): ReactElement {
  const { status } = useBazaar();
  return status === 'open' ? <ClosingStep /> : <CheckStep copy={route.params.copy} />;
}

function ClosingStep(): ReactElement {
  const { t } = useTranslation('bazaars');
  const { name } = useBazaar();
  const { showError } = useToast();
  const statusChange = useChangeBazaarStatus();

  return (
    <StackScreen
      title={t('carryOver.title')}
      subtitle={name}
      footer={
        <AppButton
          label={t('carryOver.close.action')}
          icon={Lock}
          isLoading={statusChange.isPending}
          onPress={() => {
            statusChange.mutate('close', { onError: showError });
          }}
        />
      }
    >
      <EmptyState
        icon={Lock}
        title={t('carryOver.close.title', { name })}
        message={t('carryOver.close.message')}
      />
    </StackScreen>
  );
}

function CheckStep({ copy }: { copy: BazaarCopy }): ReactElement {
  const { t } = useTranslation('bazaars');
  const { name } = useBazaar();
  const { showError } = useToast();
  const switchToCopy = useSwitchToCopy();
  const copyMutation = useCopyBazaar();
  const registerQuery = useRegisterList();
  const conflictCount = useSummary().data?.conflictCount ?? 0;
  const [ignoredRegisterIds, setIgnoredRegisterIds] = useState<string[]>([]);
  const blockingRegisters =
    registerQuery.data && getIncompleteRegisters(registerQuery.data, ignoredRegisterIds);
  const isReady = conflictCount === 0 && blockingRegisters?.length === 0;

  return (
    <StackScreen
      title={t('carryOver.title')}
      subtitle={name}
      onRefresh={registerQuery.refetch}
      footer={
        <AppButton
          label={t('carryOver.submit')}
          isDisabled={!isReady}
          isLoading={copyMutation.isPending}
          onPress={() => {
            copyMutation.mutate(
              { ...copy, ignoredRegisterIds },
              { onSuccess: switchToCopy, onError: showError },
            );
          }}
        />
      }
    >
      <QueryContent query={registerQuery}>
        {(registers) => (
          <>
            <StaleDataBanner query={registerQuery} />
            <ConflictBanner conflictCount={conflictCount} />
            <IncompleteRegisterList
              registers={registers}
              ignoredRegisterIds={ignoredRegisterIds}
              onChange={setIgnoredRegisterIds}
            />
            {isReady && (
              <EmptyState
                icon={PackageOpen}
                tone="success"
                title={t('carryOver.ready.title')}
                message={t('carryOver.ready.message', { source: name, target: copy.name })}
              />
            )}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
