import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useDeleteAccount } from '../../api/account';
import { getErrorCode } from '../../api/apiError';
import {
  AppButton,
  AppText,
  Banner,
  FormSection,
  PasswordField,
  StackScreen,
  useAppForm,
} from '../../components';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useToast } from '../../context/ToastContext';
import { useAuth } from '../../hooks/useAuth';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { currentPasswordSchema } from '../auth/account.model';

const schema = object({ password: currentPasswordSchema });

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const email = useAuth().user?.email;
  const { totalUnsyncedCount } = useSyncStatus();
  const deletion = useDeleteAccount();
  const form = useAppForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: async (values) => {
      const isConfirmed = await requestConfirmation({
        title: t('deletion.confirmation.title', { email }),
        message: t('deletion.confirmation.message'),
        confirmLabel: t('deletion.confirmation.confirm'),
        cancelLabel: t('deletion.confirmation.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deletion.mutateAsync(values);
        showToast({ tone: 'success', message: t('deletion.success') });
      }
    },
    errorFields: { invalid_password: 'password' },
  });

  return (
    <StackScreen
      title={t('deletion.title')}
      subtitle={email}
      footer={
        <AppButton
          label={t('deletion.submit')}
          variant="dangerFilled"
          size="large"
          isLoading={deletion.isPending}
          onPress={form.submitForm}
        />
      }
    >
      {totalUnsyncedCount > 0 && (
        <Banner tone="warning" title={t('signOut.unsynced', { count: totalUnsyncedCount })} />
      )}
      <FormSection icon={UserX} title={t('deletion.section')}>
        <AppText color="secondary">{t('deletion.message')}</AppText>
        <PasswordField
          control={form.control}
          name="password"
          label={t('deletion.password')}
          autoComplete="current-password"
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
      {getErrorCode(deletion.error) === 'last_organizer' && (
        <Banner
          tone="error"
          title={t('deletion.lastOrganizer.title')}
          message={t('deletion.lastOrganizer.message')}
        />
      )}
    </StackScreen>
  );
}
