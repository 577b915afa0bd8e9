import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRegister } from '../../../hooks/useRegister';
import { getRefusalView, type Refusal } from '../refusal.view';
import type { CartInput } from '../useCartInput';
import { ManualLineSheet } from './ManualLineSheet';

interface RefusalNoticeProps {
  cartInput: CartInput;
}

/** Says why the last line was not added, until it is dismissed or another line is added. */
export function RefusalNotice({ cartInput }: RefusalNoticeProps): ReactElement | null {
  const { sellingBlock } = useRegister();
  const { refusal } = cartInput;
  if (!refusal || (refusal.outcome === 'blocked' && refusal.reason !== sellingBlock)) {
    return null;
  }
  return <RefusalBanner key={refusal.sequence} refusal={refusal} cartInput={cartInput} />;
}

function RefusalBanner({
  refusal,
  cartInput,
}: RefusalNoticeProps & { refusal: Refusal }): ReactElement {
  const { t } = useTranslation('register');
  const { clock } = useServices();
  const manualSheet = useDisclosure();
  const { vendorNumber, ...bannerProps } = getRefusalView(refusal, clock.now(), useFormatter());
  const actions =
    vendorNumber === undefined
      ? []
      : [
          {
            label: t('refusal.sellForVendor', { vendorNumber }),
            icon: PenLine,
            onPress: manualSheet.onOpen,
          },
        ];

  return (
    <>
      <Banner {...bannerProps} actions={actions} onDismiss={cartInput.dismissRefusal} />
      {manualSheet.isOpen && (
        <ManualLineSheet
          initialLine={{ vendorNumber }}
          onSubmit={cartInput.addManualLine}
          onClose={manualSheet.onClose}
        />
      )}
    </>
  );
}
