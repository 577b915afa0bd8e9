import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RegisterDetail } from '../../../api/generated';
import { AppText, Badge, DetailLine, Row, RowGroup } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { createStylesHook } from '../../../theme';
import { formatRecentTime } from '../../../utils/formatter';
import { getDifferenceBadge } from '../register.view';
import { RegisterRow } from './RegisterRow';

interface RegisterCardProps {
  register: RegisterDetail;
  polledAt: number;
}

/** A register with its cash count and its voids. */
export function RegisterCard({ register, polledAt }: RegisterCardProps): ReactElement {
  const { t } = useTranslation(['registers', 'register']);
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const formatter = useFormatter();
  const { formatAmount } = formatter;
  const { floatCents, countedCents, differenceCents } = register;

  return (
    <RowGroup>
      <RegisterRow
        register={register}
        polledAt={polledAt}
        onPress={() => {
          openTab('Sales', { scope: 'allRegisters', registerId: register.id });
        }}
      />
      <View style={styles.details}>
        <DetailLine
          label={t('lastHeard')}
          value={formatRecentTime(register.lastHeartbeatAt, polledAt, formatter)}
        />
        {register.saleCount > register.receivedSaleCount && (
          <DetailLine
            label={t('received')}
            value={t('receivedCount', {
              receivedCount: register.receivedSaleCount,
              saleCount: register.saleCount,
            })}
          />
        )}
        {floatCents !== undefined && (
          <DetailLine label={t('register:float.label')} value={formatAmount(floatCents)} />
        )}
        <DetailLine label={t('cash.expected')} value={formatAmount(register.expectedCents)} />
        {countedCents !== undefined && (
          <DetailLine label={t('register:closing.label')} value={formatAmount(countedCents)} />
        )}
        {differenceCents !== undefined && (
          <View accessible style={styles.difference}>
            <AppText variant="label">{t('cash.difference')}</AppText>
            <Badge {...getDifferenceBadge(differenceCents, formatter)} />
          </View>
        )}
        {register.voidedCents > 0 && (
          <AppText variant="caption" color="secondary">
            {t('voidHint', { amount: formatAmount(register.voidedCents) })}
          </AppText>
        )}
      </View>
      {register.voids.map(({ saleId, amountCents, voidedAt }) => (
        <Row
          key={saleId}
          icon={Ban}
          tone={amountCents > 0 ? 'error' : 'neutral'}
          title={t(amountCents > 0 ? 'voided' : 'raised')}
          caption={formatRecentTime(voidedAt, polledAt, formatter)}
          amount={formatAmount(Math.abs(amountCents))}
          hasChevron
          onPress={() => {
            navigation.navigate('SaleDetail', { saleId });
          }}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  details: { gap: spacing.sm, padding: spacing.md },
  difference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
