import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import { useAuth } from '../../../hooks/useAuth';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useEntryQueue } from '../../items/EntryQueueContext';
import { countEntryItems } from '../../items/itemEntry.model';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings');
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const { signOut } = useAuth();
  const { isOnline, totalUnsyncedCount } = useSyncStatus();
  const { entries, refusals } = useEntryQueue();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const pendingItemCount = countEntryItems(entries.filter(({ id }) => !(id in refusals)));
    const warnings = [
      totalUnsyncedCount > 0 && t('signOut.unsynced', { count: totalUnsyncedCount }),
      pendingItemCount > 0 && t('signOut.unsavedItems', { count: pendingItemCount }),
      !isOnline && t('signOut.offline'),
    ].filter(Boolean);
    const isConfirmed =
      warnings.length === 0 ||
      (await requestConfirmation({
        title: t('signOut.title'),
        message: warnings.join('\n\n'),
        confirmLabel: t('signOut.confirm'),
        cancelLabel: t('signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      setIsSigningOut(true);
      await signOut().catch(showError);
      setIsSigningOut(false);
    }
  }

  return (
    <AppButton
      label={t('signOut.action')}
      icon={LogOut}
      variant="secondary"
      isLoading={isSigningOut}
      onPress={() => void confirmSignOut()}
    />
  );
}
