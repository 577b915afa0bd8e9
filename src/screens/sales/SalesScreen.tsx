import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../components';
import { useBazaar } from '../../hooks/useBazaar';
import type { TabScreenProps } from '../../types/navigation';
import type { SalesScope } from '../../types/registerRoutes';
import { BazaarSaleList } from './components/BazaarSaleList';
import { OwnSaleList } from './components/OwnSaleList';

export function SalesScreen({ navigation, route }: TabScreenProps<'Sales'>): ReactElement {
  const { t } = useTranslation('sales');
  const isOrganizer = useBazaar().role === 'organizer';
  const scopes: SalesScope[] = isOrganizer
    ? ['today', 'allDays', 'allRegisters']
    : ['today', 'allDays'];
  const scope = scopes.find((candidate) => candidate === route.params?.scope) ?? 'today';

  function selectScope(selectedScope: SalesScope, registerId?: string): void {
    navigation.setParams({ scope: selectedScope, registerId });
  }

  const scopeChips = (
    <FilterChips
      label={t('scope.label')}
      options={scopes.map((value) => ({ value, label: t(`scope.${value}`) }))}
      value={scope}
      onChange={selectScope}
    />
  );

  if (scope !== 'allRegisters') {
    return <OwnSaleList isTodayOnly={scope === 'today'} toolbar={scopeChips} />;
  }
  return (
    <BazaarSaleList
      registerId={route.params?.registerId}
      onSelectRegister={(registerId) => {
        selectScope(scope, registerId);
      }}
      toolbar={scopeChips}
    />
  );
}
