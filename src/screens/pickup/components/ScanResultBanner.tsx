import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { joinCaption } from '../../../utils/text';
import type { PickupScan } from '../pickup.model';

const TONES = {
  accepted: 'success',
  otherVendor: 'warning',
  sold: 'warning',
  withdrawn: 'warning',
  unknownCode: 'error',
} as const;

interface ScanResultBannerProps {
  scan: PickupScan;
  onDismiss: () => void;
}

export function ScanResultBanner({ scan, onDismiss }: ScanResultBannerProps): ReactElement {
  const { t } = useTranslation('pickup');
  return (
    <Banner
      tone={TONES[scan.outcome]}
      title={
        scan.outcome === 'otherVendor'
          ? t('scan.otherVendor', { number: scan.vendorNumber })
          : t(`scan.${scan.outcome}`)
      }
      message={'item' in scan ? joinCaption(scan.item.description, scan.item.code) : scan.code}
      onDismiss={onDismiss}
    />
  );
}
