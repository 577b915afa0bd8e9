import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryContent, SkeletonRows, StaleDataBanner } from '../../../components';
import { getUnknownCodeMessage } from '../../../components/scanning/itemText';
import { useItemLookup } from '../../../components/scanning/useItemLookup';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useScanFeedback } from '../../../hooks/useScanFeedback';
import { ItemCard } from './ItemCard';

/** `code` is `null` for a scan that is no item code. */
export function LookupResult({ code }: { code: string | null }): ReactElement {
  const { t } = useTranslation(['lookup', 'register']);
  const query = useItemLookup(code);
  const playFeedback = useScanFeedback();
  const hasResult = code === null || !query.isPending;
  const reportResult = useEffectEvent(() => {
    playFeedback(query.data?.item ? 'accepted' : 'refused');
  });

  useEffect(() => {
    if (hasResult) {
      reportResult();
    }
  }, [hasResult]);

  if (code === null) {
    return <UnknownCodeState message={t('register:refusal.unreadable')} />;
  }
  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={2} />}>
      {({ item, isServerChecked }) =>
        item ? (
          <>
            <StaleDataBanner query={query} />
            <ItemCard item={item} />
          </>
        ) : (
          <UnknownCodeState message={getUnknownCodeMessage(code, isServerChecked)} />
        )
      }
    </QueryContent>
  );
}

function UnknownCodeState({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('lookup');
  useAnnouncement(message);
  return <EmptyState icon={SearchX} tone="error" title={t('unknown')} message={message} />;
}
