import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmPasswordReset, useRequestPasswordReset } from '../../api/account';
import {
  AppButton,
  AppText,
  FormScreen,
  FormSection,
  PasswordField,
  TextField,
  useAppForm,
} from '../../components';
import { useToast } from '../../context/ToastContext';
import { useAuth } from '../../hooks/useAuth';
import type { StackScreenProps } from '../../types/navigation';
import { resetConfirmationSchema } from './account.model';
import { AuthNotices } from './components/AuthNotices';

export function ConfirmPasswordResetScreen({
  navigation,
  route,
}: StackScreenProps<'ConfirmPasswordReset'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { showToast, showError } = useToast();
  const { signIn } = useAuth();
  const resetRequest = useRequestPasswordReset();
  const resetConfirmation = useConfirmPasswordReset();
  const form = useAppForm({
    schema: resetConfirmationSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: async ({ code, password }) => {
      await resetConfirmation.mutateAsync({ email, code, password });
      showToast({ tone: 'success', message: t('reset.confirm.success') });
      // The code is used up, so a failed sign-in continues on the Sign-in screen.
      await signIn({ email, password }).catch(() => {
        navigation.popToTop();
      });
    },
    errorFields: { invalid_code: 'code' },
  });

  function resendCode(): void {
    resetRequest.mutate(email, {
      onSuccess: () => {
        showToast({ tone: 'success', message: t('reset.confirm.resent') });
      },
      onError: showError,
    });
  }

  return (
    <FormScreen
      title={t('reset.title')}
      subtitle={t('reset.step', { number: 2 })}
      form={form}
      submitLabel={t('reset.confirm.submit')}
      hasDiscardPrompt={false}
    >
      <AuthNotices />
      <FormSection icon={MailOpen} title={t('reset.confirm.section')}>
        <AppText color="secondary">{t('reset.confirm.message', { email })}</AppText>
        <TextField
          control={form.control}
          name="code"
          label={t('reset.confirm.code')}
          kind="code"
          autoComplete="one-time-code"
          onNext={() => {
            form.setFocus('password');
          }}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('reset.confirm.password')}
          hint={t('password.hint')}
          autoComplete="new-password"
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
      <AppButton
        label={t('reset.confirm.resend')}
        variant="text"
        isLoading={resetRequest.isPending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}
