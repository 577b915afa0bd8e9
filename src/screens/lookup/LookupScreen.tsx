import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, TabScreen } from '../../components';
import { CodeInput } from '../../components/scanning/CodeInput';
import { useBazaar } from '../../hooks/useBazaar';
import { CatalogNotice } from '../register/components/CatalogNotice';
import { LookupResult } from './components/LookupResult';

export function LookupScreen(): ReactElement {
  const { t } = useTranslation(['lookup', 'common']);
  const { name, scanMode } = useBazaar();
  // `code` is null for an unreadable scan. `sequence` repeats the lookup for an equal code.
  const [scan, setScan] = useState<{ code: string | null; sequence: number } | null>(null);

  function recordScan(code: string | null): void {
    setScan((previous) => ({ code, sequence: (previous?.sequence ?? 0) + 1 }));
  }

  return (
    <TabScreen
      title={t('common:destinations.Lookup')}
      subtitle={name}
      footer={
        <CodeInput
          submitLabel={t('submit')}
          onCode={recordScan}
          onUnreadableScan={() => {
            recordScan(null);
          }}
        />
      }
    >
      <CatalogNotice />
      {scan ? (
        <LookupResult key={scan.sequence} code={scan.code} />
      ) : (
        <EmptyState
          icon={PackageSearch}
          title={t(scanMode === 'none' ? 'empty.typeTitle' : 'empty.scanTitle')}
          message={t('empty.message')}
        />
      )}
    </TabScreen>
  );
}
