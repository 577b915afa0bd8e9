import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, FieldFrame, ListScreen, OptionRow, SegmentedChoice } from '../../components';
import { PendingScreen } from '../../components/layout/PendingScreen';
import { CodeInput } from '../../components/scanning/CodeInput';
import { getItemCaption } from '../../components/scanning/itemText';
import { useCatalogVendor } from '../../hooks/useCatalog';
import type { VendorSummary } from '../../types/catalog';
import type { StackScreenProps } from '../../types/navigation';
import { formatVendorCaption } from '../vendors/vendor.view';
import { PickupFooter } from './components/PickupFooter';
import { ScanResultBanner } from './components/ScanResultBanner';
import { PICKUP_STATUSES, PICKUP_TONES } from './pickup.view';
import { usePickup } from './usePickup';

export function VendorPickupScreen({ route }: StackScreenProps<'VendorPickup'>): ReactElement {
  const { t } = useTranslation();
  const query = useCatalogVendor(route.params.vendorId);

  if (!query.data) {
    return <PendingScreen title={t('destinations.Pickup')} query={query} />;
  }
  return <VendorPickup vendor={query.data} />;
}

function VendorPickup({ vendor }: { vendor: VendorSummary }): ReactElement {
  const { t } = useTranslation(['pickup', 'common']);
  const pickup = usePickup(vendor);
  const { items = [], lastScan } = pickup;
  const hasItems = items.length > 0;

  return (
    <ListScreen
      layout="stack"
      title={t('common:destinations.Pickup')}
      subtitle={formatVendorCaption(vendor)}
      toolbar={
        hasItems && (
          <>
            <CodeInput onCode={pickup.scanCode} onUnreadableScan={pickup.refuseScan} />
            {lastScan && <ScanResultBanner scan={lastScan} onDismiss={pickup.dismissScan} />}
          </>
        )
      }
      header={
        hasItems && (
          <FieldFrame label={t('mode')}>
            <SegmentedChoice
              label={t('mode')}
              options={PICKUP_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
              value={pickup.status}
              onChange={pickup.setStatus}
            />
          </FieldFrame>
        )
      }
      items={pickup.items}
      query={pickup.query}
      renderItem={(item) => (
        <OptionRow
          role="checkbox"
          title={item.description}
          caption={getItemCaption(item)}
          badge={
            item.pickupStatus && (
              <Badge
                label={t(`status.${item.pickupStatus}`)}
                tone={PICKUP_TONES[item.pickupStatus]}
              />
            )
          }
          isSelected={item.pickupStatus !== undefined}
          onPress={() => {
            pickup.toggleItem(item);
          }}
        />
      )}
      emptyState={{
        icon: PackageCheck,
        tone: 'success',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      footer={pickup.items && <PickupFooter items={items} onRecord={pickup.recordItems} />}
    />
  );
}
