import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine, FormScreen, FormSection, TextField } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAuth } from '../../hooks/useAuth';
import { SentMessages } from './components/SentMessages';
import { useSupportForm } from './useSupportForm';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const { appVersion } = useServices().deviceInfo;
  const { user } = useAuth();
  const form = useSupportForm();

  return (
    <FormScreen
      title={t('common:destinations.Support')}
      subtitle={t('replyAddress', { email: user?.email })}
      form={form}
      submitLabel={t('submit')}
      submitIcon={Send}
      hasDiscardPrompt={false}
    >
      <FormSection icon={LifeBuoy} title={t('section')}>
        <TextField
          control={form.control}
          name="subject"
          label={t('subject')}
          onNext={() => {
            form.setFocus('body');
          }}
        />
        <TextField
          control={form.control}
          name="body"
          label={t('body.label')}
          placeholder={t('body.placeholder')}
          multiline
        />
        <DetailLine label={t('appVersion')} value={appVersion} />
      </FormSection>
      <SentMessages />
    </FormScreen>
  );
}
