import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';

/** Asks before the back button or gesture drops unsaved changes, unless `isLeaving` is true. */
export function useDiscardPrompt(hasChanges: boolean, isLeaving?: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const canLeave =
      isLeaving?.() === true ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasChanges, ({ data }) => void confirmRemoval(data.action));
}
