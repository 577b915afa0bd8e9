import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useJoinBazaar } from '../../api/team';
import { AppText, FormScreen, FormSection, TextField, useAppForm } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useAuth } from '../../hooks/useAuth';
import { useBazaarSelection } from '../../hooks/useBazaarSelection';
import type { StackScreenProps } from '../../types/navigation';
import { codeSchema } from '../auth/account.model';
import { InvitationScanner } from './components/InvitationScanner';

const schema = object({ code: codeSchema });

export function JoinBazaarScreen({
  navigation,
  route,
}: StackScreenProps<'JoinBazaar'>): ReactElement {
  const { t } = useTranslation('bazaars');
  const { showToast } = useToast();
  const { user } = useAuth();
  const { selectedBazaar, selectBazaar } = useBazaarSelection();
  const joinMutation = useJoinBazaar();
  const form = useAppForm({
    schema,
    defaultValues: { code: route.params?.code ?? '' },
    onSubmit: ({ code }) => joinMutation.mutateAsync(code),
    onSuccess: (bazaar) => {
      showToast({ tone: 'success', message: t('join.success', { name: bazaar.name }) });
      if (bazaar.id === selectedBazaar?.id) {
        navigation.popToTop();
      } else {
        selectBazaar(bazaar);
      }
    },
    errorFields: { invalid_code: 'code', rate_limited: 'code' },
  });

  return (
    <FormScreen
      title={t('join.title')}
      subtitle={user?.email}
      form={form}
      submitLabel={t('join.submit')}
      hasDiscardPrompt={false}
    >
      <FormSection icon={Ticket} title={t('join.section')}>
        <AppText color="secondary">{t(route.params ? 'join.linkMessage' : 'join.message')}</AppText>
        {!route.params && (
          <InvitationScanner
            onCode={(code) => {
              form.setValue('code', code);
              form.submitForm();
            }}
          />
        )}
        <TextField
          control={form.control}
          name="code"
          label={t('join.code')}
          kind="code"
          autoComplete="one-time-code"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
    </FormScreen>
  );
}
