import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, FormSection, PasswordField, TextField, useAppForm } from '../../components';
import { useAuth } from '../../hooks/useAuth';
import type { StackScreenProps } from '../../types/navigation';
import { accountSchema } from './account.model';
import { AuthNotices } from './components/AuthNotices';

export function CreateAccountScreen({ route }: StackScreenProps<'CreateAccount'>): ReactElement {
  const { t } = useTranslation('auth');
  const { registerAccount } = useAuth();
  const form = useAppForm({
    schema: accountSchema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    onSubmit: registerAccount,
    errorFields: { email_duplicate: 'email' },
  });

  return (
    <FormScreen
      title={t('createAccount.title')}
      subtitle={t('createAccount.subtitle')}
      form={form}
      submitLabel={t('createAccount.submit')}
    >
      <AuthNotices />
      <FormSection icon={UserRound} title={t('createAccount.section')}>
        <TextField
          control={form.control}
          name="displayName"
          label={t('displayName.label')}
          hint={t('displayName.hint')}
          kind="name"
          autoComplete="name"
          onNext={() => {
            form.setFocus('email');
          }}
        />
        <TextField
          control={form.control}
          name="email"
          label={t('email')}
          kind="email"
          autoComplete="email"
          textContentType="username"
          onNext={() => {
            form.setFocus('password');
          }}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('password.label')}
          hint={t('password.hint')}
          autoComplete="new-password"
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
    </FormScreen>
  );
}
