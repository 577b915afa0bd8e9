import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useRetrySale } from '../../../hooks/useLocalSales';
import type { LocalSale } from '../../../storage/types';

export function RejectionBanner({ sale }: { sale: LocalSale }): ReactElement | null {
  const { t } = useTranslation(['sales', 'common']);
  const retrySale = useRetrySale();

  if (sale.rejectionCode === null) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={t('rejected.title')}
      message={t(
        sale.rejectionCode === 'sale_id_reused' ? 'rejected.duplicate' : 'rejected.invalid',
      )}
      actions={[
        {
          label: t('common:actions.retry'),
          icon: RefreshCw,
          onPress: (): void => {
            retrySale(sale.id);
          },
        },
      ]}
    />
  );
}
