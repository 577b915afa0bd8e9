import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Lock from 'lucide-react-native/icons/lock';
import Percent from 'lucide-react-native/icons/percent';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuditEventList } from '../../api/auditEvents';
import type { AuditAction } from '../../api/generated';
import { ListScreen, Row } from '../../components';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme';
import { getAuditEventCaption, getAuditEventTitle } from './auditEvent.view';

const tileByAction: Record<AuditAction, { icon: LucideIcon; tone: Tone }> = {
  bazaar_opened: { icon: DoorOpen, tone: 'success' },
  bazaar_closed: { icon: DoorClosed, tone: 'warning' },
  bazaar_reopened: { icon: DoorOpen, tone: 'warning' },
  bazaar_settled: { icon: Lock, tone: 'purple' },
  items_carried_over: { icon: Copy, tone: 'info' },
  fee_changed: { icon: Percent, tone: 'info' },
  sale_voided: { icon: Ban, tone: 'error' },
  register_ignored: { icon: WifiOff, tone: 'warning' },
  payment_recorded: { icon: HandCoins, tone: 'success' },
  payment_undone: { icon: Undo2, tone: 'warning' },
  role_changed: { icon: UserCog, tone: 'neutral' },
  member_removed: { icon: UserMinus, tone: 'neutral' },
};

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  const bazaar = useBazaar();
  const formatter = useFormatter();
  const query = useAuditEventList();

  return (
    <ListScreen
      layout="stack"
      title={t('common:destinations.AuditLog')}
      subtitle={bazaar.name}
      query={query}
      items={query.data?.data}
      renderItem={(event) => (
        <Row
          {...tileByAction[event.action]}
          title={getAuditEventTitle(event)}
          caption={getAuditEventCaption(event, formatter)}
        />
      )}
      emptyState={{ icon: ScrollText, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
