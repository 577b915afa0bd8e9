import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../common/AppButton';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { StackScreen } from '../layout/StackScreen';
import type { AppForm } from './useAppForm';
import { useDiscardPrompt } from './useDiscardPrompt';

interface FormScreenProps<Values extends FieldValues> extends ScreenHeaderProps {
  form: AppForm<Values>;
  submitLabel?: string;
  submitIcon?: LucideIcon;
  /** Set it to false for a form that stores a draft, or whose input needs no confirmation. */
  hasDiscardPrompt?: boolean;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  submitIcon,
  hasDiscardPrompt = true,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardPrompt(hasDiscardPrompt && isDirty, form.isLeaving);

  return (
    <StackScreen
      footer={
        <AppButton
          label={submitLabel ?? t('actions.save')}
          icon={submitIcon}
          isLoading={isSubmitting}
          onPress={form.submitForm}
        />
      }
      {...screenProps}
    />
  );
}
