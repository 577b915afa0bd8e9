import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../hooks/useAppSelector';
import { clearNotices } from '../storage/syncStatusSlice';
import type { DeviceNotice } from '../storage/types';
import { useDevice } from './DeviceContext';
import { useToast } from './ToastContext';

const ERROR_NOTICES: DeviceNotice[] = ['saleInConflict', 'saleRejected', 'uploadForbidden'];

/** Shows the outcome of background work. A toast replaces the one before it, so the last wins. */
export function DeviceNoticeToasts(): null {
  const { store } = useDevice();
  const { showToast } = useToast();
  const { t } = useTranslation('sync');
  const notices = useAppSelector((state) => state.syncStatus.notices);

  useEffect(() => {
    const notice = notices.at(-1);
    if (notice) {
      const tone = ERROR_NOTICES.includes(notice) ? 'error' : 'warning';
      showToast({ tone, message: t(`notices.${notice}`) });
      store.dispatch(clearNotices());
    }
  }, [notices, showToast, store, t]);

  return null;
}
