import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Row, RowGroup, Sheet, StatusBadge } from '../../../components';
import { getItemCaption } from '../../../components/scanning/itemText';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook } from '../../../theme';
import type { ItemSummary } from '../../../types/catalog';
import { joinCaption } from '../../../utils/text';
import { formatVendorCaption } from '../../vendors/vendor.view';
import { useItemActions } from '../useItemActions';

interface ItemSheetProps {
  item: ItemSummary;
  onClose: () => void;
}

export function ItemSheet({ item, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation('items');
  const styles = useStyles();
  const { formatAmount, formatDateTime } = useFormatter();
  const actions = useItemActions(item);

  return (
    <Sheet isOpen onClose={onClose} title={item.description} subtitle={getItemCaption(item)}>
      <View>
        <View style={styles.priceLine}>
          <AppText variant="figure">{formatAmount(item.priceCents)}</AppText>
          <StatusBadge status={item.status} />
        </View>
        <AppText color="secondary">
          {formatVendorCaption({ number: item.vendorNumber, name: item.vendorName })}
        </AppText>
        {typeof item.soldAt === 'string' && (
          <AppText color="secondary">
            {joinCaption(t('soldAt', { time: formatDateTime(item.soldAt) }), item.soldDeviceName)}
          </AppText>
        )}
      </View>
      <RowGroup>
        {actions.map(({ onPress, ...rowProps }) => (
          <Row
            key={rowProps.title}
            {...rowProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
}));
