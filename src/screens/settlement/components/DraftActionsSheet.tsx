import DoorOpen from 'lucide-react-native/icons/door-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGenerateSettlements } from '../../../api/settlements';
import { Row, RowGroup, Sheet } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { useBazaarStatusAction } from '../useBazaarStatusAction';

interface DraftActionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DraftActionsSheet({ isOpen, onClose }: DraftActionsSheetProps): ReactElement {
  const { t } = useTranslation('settlement');
  const { showToast } = useToast();
  const { nextBazaarId } = useBazaar();
  const generateSettlements = useGenerateSettlements();
  const reopenAction = useBazaarStatusAction('reopen');

  function regenerateDrafts(): void {
    onClose();
    generateSettlements.mutate(undefined, {
      onSuccess: () => {
        showToast({ tone: 'success', message: t('regenerate.done') });
      },
    });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('draftActions')}>
      <RowGroup>
        <Row
          icon={RefreshCw}
          title={t('regenerate.action')}
          caption={t('regenerate.caption')}
          onPress={regenerateDrafts}
        />
        {nextBazaarId === undefined && (
          <Row
            icon={DoorOpen}
            title={reopenAction.label}
            caption={t('reopen.caption')}
            onPress={() => {
              onClose();
              reopenAction.onPress();
            }}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
