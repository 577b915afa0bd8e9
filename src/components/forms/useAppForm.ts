import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ObjectSchema } from 'yup';

import { getErrorCode, getFieldErrors } from '../../api/apiError';
import type { ErrorCode } from '../../api/generated';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../i18n/errorMessage';

interface AppFormOptions<Values extends FieldValues, Result> {
  schema: ObjectSchema<Values>;
  defaultValues: NoInfer<Values>;
  /** Saves the validated values. If it rejects, the form keeps them and shows the error. */
  onSubmit: (values: NoInfer<Values>) => Promise<Result>;
  /** Runs after a successful save if the form is still mounted, and may navigate away. */
  onSuccess?: (result: Result) => void;
  /** The field that shows an API error code, such as `email_duplicate`. Others get a toast. */
  errorFields?: Partial<Record<ErrorCode, Path<NoInfer<Values>>>>;
  /** The field for an API field of another name, such as `{ priceCents: 'price' }`. */
  apiFields?: Record<string, Path<NoInfer<Values>>>;
}

export interface AppForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submitForm: () => void;
  /** Runs `navigate` with no discard prompt, as after deleting the record. */
  leaveForm: (navigate: () => void) => void;
  isLeaving: () => boolean;
}

export function useAppForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
  errorFields = {},
  apiFields = {},
}: AppFormOptions<Values, Result>): AppForm<Values> {
  const { t } = useTranslation('errors');
  const { showError } = useToast();
  const isMountedRef = useRef(false);
  const isSubmittingRef = useRef(false);
  const isLeavingRef = useRef(false);
  const form = useForm<Values>({
    resolver: yupResolver(schema) as unknown as Resolver<Values>,
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  useEffect(() => {
    isMountedRef.current = true;
    return (): void => {
      isMountedRef.current = false;
    };
  }, []);

  function getFieldMessages(error: unknown): { name: Path<Values>; message: string }[] {
    const code = getErrorCode(error);
    const name = code && errorFields[code];
    if (name) {
      return [{ name, message: getErrorMessage(error) }];
    }
    return getFieldErrors(error)
      .map((fieldError) => ({
        name: apiFields[fieldError.field] ?? (fieldError.field as Path<Values>),
        message: t(`fields.${fieldError.code}`),
      }))
      .filter((fieldMessage) => form.getValues(fieldMessage.name) !== undefined);
  }

  function showSubmitError(error: unknown): void {
    const fieldMessages = isMountedRef.current ? getFieldMessages(error) : [];
    fieldMessages.forEach(({ name, message }, index) => {
      form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
    });
    if (fieldMessages.length === 0) {
      showError(error);
    }
  }

  function leaveForm(navigate: () => void): void {
    isLeavingRef.current = true;
    navigate();
    isLeavingRef.current = false;
  }

  async function saveValues(values: Values): Promise<void> {
    try {
      const result = await onSubmit(values);
      if (isMountedRef.current) {
        leaveForm(() => onSuccess?.(result));
      }
    } catch (error) {
      showSubmitError(error);
    }
  }

  function submitForm(): void {
    // The return key stays enabled during a save, unlike the button.
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    void form
      .handleSubmit(saveValues)()
      .finally(() => {
        isSubmittingRef.current = false;
      });
  }

  return { ...form, submitForm, leaveForm, isLeaving: () => isLeavingRef.current };
}
