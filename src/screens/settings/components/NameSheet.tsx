import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AppButton, Sheet, TextField, useAppForm } from '../../../components';
import { nameSchema } from '../../../utils/fieldSchemas';

interface NameFormProps {
  label: string;
  hint: string;
  initialName: string;
  onSave: (name: string) => unknown;
  onClose: () => void;
}

export function NameSheet({
  isOpen,
  ...formProps
}: NameFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Sheet title={t('changeName')} isOpen={isOpen} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({ label, hint, initialName, onSave, onClose }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: object({ name: nameSchema }),
    defaultValues: { name: initialName },
    onSubmit: ({ name }) => Promise.resolve(onSave(name)),
    onSuccess: onClose,
    apiFields: { displayName: 'name' },
  });

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        kind="name"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <AppButton
        label={t('actions.save')}
        isLoading={form.formState.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
