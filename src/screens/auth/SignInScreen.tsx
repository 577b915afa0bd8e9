import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppButton,
  AppText,
  PasswordField,
  ScreenFrame,
  TextField,
  useAppForm,
} from '../../components';
import { useAuth } from '../../hooks/useAuth';
import { createStylesHook } from '../../theme';
import type { StackScreenProps } from '../../types/navigation';
import { signInSchema } from './account.model';
import { AuthNotices } from './components/AuthNotices';
import { Logo } from './components/Logo';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { signIn } = useAuth();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
    errorFields: { invalid_credentials: 'password' },
  });

  return (
    <ScreenFrame hasGradient>
      <View style={styles.content}>
        <Logo />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {t('signIn.title')}
          </AppText>
          <AppText color="secondary">{t('signIn.subtitle')}</AppText>
        </View>
        <AuthNotices />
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
        <View>
          <PasswordField
            control={form.control}
            name="password"
            label={t('password.label')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={form.submitForm}
          />
          <AppButton
            label={t('signIn.forgotPassword')}
            variant="text"
            onPress={() => {
              navigation.navigate('RequestPasswordReset', { email: form.getValues('email') });
            }}
            style={styles.link}
          />
        </View>
        <View style={styles.buttons}>
          <AppButton
            label={t('signIn.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={form.submitForm}
          />
          <AppButton
            label={t('signIn.createAccount')}
            variant="secondary"
            onPress={() => {
              navigation.navigate('CreateAccount', { email: form.getValues('email') });
            }}
          />
        </View>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  titles: { gap: spacing.xs, marginVertical: spacing.sm },
  link: { alignSelf: 'flex-end', marginRight: -spacing.sm, marginBottom: -spacing.sm },
  buttons: { gap: spacing.md },
}));
