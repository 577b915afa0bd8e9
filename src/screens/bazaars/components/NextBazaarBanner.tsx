import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '../../../api/apiError';
import { useNextBazaar } from '../../../api/bazaars';
import { Banner } from '../../../components';
import { useBazaarSelection } from '../../../hooks/useBazaarSelection';
import { getErrorMessage } from '../../../i18n/errorMessage';

/** Links to the bazaar of `nextBazaarId`. */
export function NextBazaarBanner(): ReactElement | null {
  const { t } = useTranslation('bazaars');
  const { selectBazaar } = useBazaarSelection();
  const { data: nextBazaar, error } = useNextBazaar();

  if (nextBazaar) {
    return (
      <Banner
        tone="info"
        icon={CalendarSync}
        title={t('next.continue', { name: nextBazaar.name })}
        message={t('next.moved')}
        onPress={() => {
          selectBazaar(nextBazaar);
        }}
      />
    );
  }
  if (error) {
    return (
      <Banner
        tone="info"
        icon={CalendarSync}
        title={t('next.title')}
        message={getErrorKind(error) === 'notFound' ? t('next.notMember') : getErrorMessage(error)}
      />
    );
  }
  return null;
}
