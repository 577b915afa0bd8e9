import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestPasswordReset } from '../../api/account';
import { AppText, FormScreen, FormSection, TextField, useAppForm } from '../../components';
import type { StackScreenProps } from '../../types/navigation';
import { resetRequestSchema } from './account.model';
import { AuthNotices } from './components/AuthNotices';

export function RequestPasswordResetScreen({
  navigation,
  route,
}: StackScreenProps<'RequestPasswordReset'>): ReactElement {
  const { t } = useTranslation('auth');
  const resetRequest = useRequestPasswordReset();
  const form = useAppForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await resetRequest.mutateAsync(email);
      return email;
    },
    onSuccess: (email) => {
      navigation.navigate('ConfirmPasswordReset', { email });
    },
  });

  return (
    <FormScreen
      title={t('reset.title')}
      subtitle={t('reset.step', { number: 1 })}
      form={form}
      submitLabel={t('reset.request.submit')}
      hasDiscardPrompt={false}
    >
      <AuthNotices />
      <FormSection icon={KeyRound} title={t('reset.request.section')}>
        <AppText color="secondary">{t('reset.request.message')}</AppText>
        <TextField
          control={form.control}
          name="email"
          label={t('email')}
          kind="email"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
    </FormScreen>
  );
}
