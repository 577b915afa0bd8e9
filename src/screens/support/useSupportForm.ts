import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { object } from 'yup';

import { useSendSupportMessage } from '../../api/support';
import { useAppForm, type AppForm } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useDraft } from '../../hooks/useDraft';
import { createTextSchema } from '../../utils/fieldSchemas';

interface SupportFormValues {
  subject: string;
  body: string;
}

/** Each edit gets a new `id`, so that only an unchanged message counts as a repeated request. */
interface SupportDraft {
  id: string;
  values: SupportFormValues;
}

const emptyValues: SupportFormValues = { subject: '', body: '' };

const schema = object({
  subject: createTextSchema({ isRequired: true, maxLength: 200 }),
  body: createTextSchema({ isRequired: true, maxLength: 10_000 }),
});

export function useSupportForm(): AppForm<SupportFormValues> {
  const { t } = useTranslation('support');
  const { showToast } = useToast();
  const { appVersion } = useServices().deviceInfo;
  const { draft, saveDraft, clearDraft } = useDraft<SupportDraft>('support');
  const sendMutation = useSendSupportMessage();
  const form: AppForm<SupportFormValues> = useAppForm({
    schema,
    defaultValues: draft?.values ?? emptyValues,
    onSubmit: async (values) => {
      await sendMutation.mutateAsync({ id: draft?.id, appVersion, ...values });
      form.reset(emptyValues);
      clearDraft();
      Keyboard.dismiss();
      showToast({ tone: 'success', message: t('sent') });
    },
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') {
            saveDraft({ id: createUuid(), values });
          }
        },
      }),
    [subscribe, saveDraft],
  );

  return form;
}
