import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type Action } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRegister } from '../../../hooks/useRegister';
import { getRefusalView, type Refusal } from '../refusal.view';
import type { CartInput } from '../useCartInput';
import { ManualLineSheet } from './ManualLineSheet';

interface RefusalNoticeProps {
  cartInput: CartInput;
}

/** Says why the last line was not added, until it is dismissed or another line is added. */
export function RefusalNotice({ cartInput }: RefusalNoticeProps): ReactElement {
  const { sellingBlock } = useRegister();
  // The sheet outlives the banner, which any further scan replaces or removes.
  const [manualVendorNumber, setManualVendorNumber] = useState<number | null>(null);
  const { refusal } = cartInput;
  const isCurrent =
    refusal !== null && (refusal.outcome !== 'blocked' || refusal.reason === sellingBlock);

  return (
    <>
      {isCurrent && (
        <RefusalBanner
          key={refusal.sequence}
          refusal={refusal}
          onEnterPrice={setManualVendorNumber}
          onDismiss={cartInput.dismissRefusal}
        />
      )}
      {manualVendorNumber !== null && (
        <ManualLineSheet
          initialLine={{ vendorNumber: manualVendorNumber }}
          onSubmit={cartInput.addManualLine}
          onClose={() => {
            setManualVendorNumber(null);
          }}
        />
      )}
    </>
  );
}

interface RefusalBannerProps {
  refusal: Refusal;
  onEnterPrice: (vendorNumber: number) => void;
  onDismiss: () => void;
}

function RefusalBanner({ refusal, onEnterPrice, onDismiss }: RefusalBannerProps): ReactElement {
  const { t } = useTranslation('register');
  const { clock } = useServices();
  const { vendorNumber, ...bannerProps } = getRefusalView(refusal, clock.now(), useFormatter());
  const actions: Action[] =
    vendorNumber === undefined
      ? []
      : [
          {
            label: t('refusal.sellForVendor', { vendorNumber }),
            icon: PenLine,
            onPress: (): void => {
              onEnterPrice(vendorNumber);
            },
          },
        ];

  return <Banner {...bannerProps} actions={actions} onDismiss={onDismiss} />;
}
