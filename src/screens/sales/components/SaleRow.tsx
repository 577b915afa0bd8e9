import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LocalSale } from '../../../storage/types';
import { createStylesHook } from '../../../theme';
import { formatRecentTime } from '../../../utils/formatter';
import { joinCaption } from '../../../utils/text';
import { RejectionBanner } from './RejectionBanner';
import { SaleBadge } from './SaleBadge';

interface SaleRowProps {
  sale: LocalSale;
  /** The register's name, in a list of several registers' sales. */
  registerName?: string;
}

export function SaleRow({ sale, registerName }: SaleRowProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const isVoided = sale.status === 'voided';

  return (
    <View style={styles.container}>
      <Row
        icon={isVoided ? Ban : ReceiptText}
        tone={isVoided ? 'neutral' : 'accent'}
        title={formatRecentTime(sale.createdAt, clock.now(), formatter)}
        caption={joinCaption(
          t('common:counts.items', { count: sale.lines.length }),
          registerName,
          sale.replacesSaleId !== null && t('corrected'),
        )}
        amount={formatter.formatAmount(sale.totalCents)}
        badge={<SaleBadge sale={sale} />}
        onPress={() => {
          navigation.navigate('SaleDetail', { saleId: sale.id });
        }}
      />
      <RejectionBanner sale={sale} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  container: { gap: spacing.xs },
}));
