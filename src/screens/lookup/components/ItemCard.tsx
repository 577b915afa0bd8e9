import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Card,
  DetailLine,
  FittedText,
  Separator,
  StatusBadge,
  Tile,
} from '../../../components';
import { getItemCaption } from '../../../components/scanning/itemText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LocalItem } from '../../../storage/types';
import { createStylesHook } from '../../../theme';
import { joinCaption } from '../../../utils/text';

export function ItemCard({ item }: { item: LocalItem }): ReactElement {
  const { t } = useTranslation(['lookup', 'common']);
  const styles = useStyles();
  const { formatAmount, formatDateTime } = useFormatter();
  const price = formatAmount(item.priceCents);
  useAnnouncement(`${item.description}, ${price}, ${t(`common:status.${item.status}`)}`);

  return (
    <Card>
      <View accessible style={styles.line}>
        <Tile text={item.vendorNumber} />
        <View style={styles.fill}>
          <AppText variant="section">{item.description}</AppText>
          <AppText variant="caption" color="secondary">
            {getItemCaption(item)}
          </AppText>
        </View>
      </View>
      <View accessible style={styles.line}>
        <FittedText variant="figure" style={styles.fill}>
          {price}
        </FittedText>
        <StatusBadge status={item.status} />
      </View>
      <Separator />
      <DetailLine
        label={t('vendor')}
        value={joinCaption(String(item.vendorNumber), item.vendorName)}
      />
      {item.soldAt !== null && (
        <DetailLine label={t('soldAt')} value={formatDateTime(item.soldAt)} />
      )}
      {item.soldDeviceName ? (
        <DetailLine label={t('register')} value={item.soldDeviceName} />
      ) : null}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
