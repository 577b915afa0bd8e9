import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import PackageCheck from 'lucide-react-native/icons/package-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickupStatus } from '../../../api/generated';
import { AppButton, AppText, ProgressBar, Row, RowGroup, Sheet } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { PickupItem } from '../pickup.model';
import { PICKUP_STATUSES, PICKUP_TONES } from '../pickup.view';
import type { Pickup } from '../usePickup';

const ICONS = { returned: PackageCheck, donated: HandHeart, missing: SearchX };

interface PickupFooterProps {
  items: readonly PickupItem[];
  onRecord: Pickup['recordItems'];
}

export function PickupFooter({ items, onRecord }: PickupFooterProps): ReactElement {
  const { t } = useTranslation(['pickup', 'common']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { isOpen, onOpen, onClose } = useDisclosure();
  const remainingItems = items.filter(({ pickupStatus }) => pickupStatus === undefined);
  const remainingCount = remainingItems.length;
  const checkedCount = items.length - remainingCount;
  const progressText = t('progress', { checkedCount, itemCount: items.length });

  function clearRemainingItems(): void {
    onRecord(remainingItems, undefined);
  }

  function recordRemainingItems(status: PickupStatus): void {
    onClose();
    onRecord(remainingItems, status);
    showToast({
      tone: 'info',
      message: t('remaining.recorded', { count: remainingCount, status: t(`status.${status}`) }),
      action: { label: t('common:actions.undo'), onPress: clearRemainingItems },
    });
  }

  return (
    <>
      {items.length > 0 && (
        <>
          <AppText variant="label">{progressText}</AppText>
          <ProgressBar label={progressText} progress={checkedCount / items.length} />
        </>
      )}
      {remainingCount > 0 ? (
        <AppButton label={t('remaining.action', { count: remainingCount })} onPress={onOpen} />
      ) : (
        <AppButton
          label={t('common:actions.done')}
          icon={Check}
          onPress={() => {
            navigation.goBack();
          }}
        />
      )}
      <Sheet
        isOpen={isOpen && remainingCount > 0}
        onClose={onClose}
        title={t('remaining.title', { count: remainingCount })}
      >
        <RowGroup>
          {PICKUP_STATUSES.map((status) => (
            <Row
              key={status}
              icon={ICONS[status]}
              tone={PICKUP_TONES[status]}
              title={t(`status.${status}`)}
              caption={t(`statusHint.${status}`)}
              onPress={() => {
                recordRemainingItems(status);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
