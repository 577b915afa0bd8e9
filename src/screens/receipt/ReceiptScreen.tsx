import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppButton,
  AppText,
  Icon,
  QueryContent,
  ScreenFrame,
  SkeletonRows,
} from '../../components';
import { CodeReader } from '../../components/scanning/CodeReader';
import { useCodeReader } from '../../components/scanning/useCodeReader';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocalSale } from '../../hooks/useLocalSales';
import { useRegister } from '../../hooks/useRegister';
import { createStylesHook } from '../../theme';
import type { StackScreenProps } from '../../types/navigation';
import { HeadlineAmount } from '../payment/components/HeadlineAmount';
import { RefusalNotice } from '../register/components/RefusalNotice';
import { SyncBanner } from '../register/components/SyncBanner';
import { useCartInput } from '../register/useCartInput';
import { ReceiptCard } from './components/ReceiptCard';
import { ShareReceiptButton } from './components/ShareReceiptButton';

export function ReceiptScreen({ navigation, route }: StackScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const { scanMode } = useBazaar();
  const { registerName } = useRegister();
  const { formatAmount } = useFormatter();
  const isOnline = useIsOnline();
  const query = useLocalSale(route.params.saleId);
  const reader = useCodeReader();
  const cartInput = useCartInput(returnToRegister);
  const sale = query.data && { ...query.data, registerName };
  useKeepAwake(true);

  function returnToRegister(): void {
    navigation.popTo('Tabs');
  }

  return (
    <ScreenFrame
      hasGradient
      footer={
        <>
          <RefusalNotice cartInput={cartInput} />
          {sale && <ShareReceiptButton sale={sale} />}
          <AppButton label={t('receipt.next')} onPress={returnToRegister} />
          {scanMode === 'laser' && (
            <AppText variant="caption" color="secondary" align="center">
              {t('receipt.scanHint')}
            </AppText>
          )}
          <CodeReader
            reader={reader}
            submitLabel={t('addToCart')}
            isCameraHidden
            onCode={cartInput.addCode}
            onUnreadableScan={cartInput.refuseUnreadableScan}
          />
        </>
      }
    >
      <View style={styles.checkmark}>
        <Icon icon={Check} color="success" size="huge" />
      </View>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {() =>
          sale && (
            <>
              <View style={styles.headline}>
                {sale.changeCents > 0 ? (
                  <HeadlineAmount
                    label={t('receipt.giveChange')}
                    amount={formatAmount(sale.changeCents)}
                  />
                ) : (
                  <HeadlineAmount label={t('receipt.paidExactly')} amount={t('receipt.noChange')} />
                )}
              </View>
              {!isOnline && <SyncBanner />}
              <ReceiptCard sale={sale} />
            </>
          )
        }
      </QueryContent>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ tints, spacing, radii, sizes }) => ({
  // Its height keeps the change clear of the toast about a failed upload.
  checkmark: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.stateIcon,
    height: sizes.stateIcon,
    marginTop: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: tints.success,
  },
  headline: { marginBottom: spacing.sm },
}));
