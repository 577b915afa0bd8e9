import { object, string } from 'yup';

import { i18n } from '../../i18n';
import { createEmailSchema, createTextSchema, nameSchema } from '../../utils/fieldSchemas';

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores everything after 72 bytes. */
const MAX_PASSWORD_BYTE_COUNT = 72;

const email = createEmailSchema({ isRequired: true });

// Passwords are not trimmed, because a space is a valid character.
export const currentPasswordSchema = string().required(() => i18n.t('validation.required'));

export const newPasswordSchema = string()
  .defined()
  .test(
    'minLength',
    () => i18n.t('auth:password.tooShort'),
    (password) => Array.from(password).length >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'maxByteCount',
    () => i18n.t('auth:password.tooLong'),
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTE_COUNT,
  );

export const codeSchema = createTextSchema({ isRequired: true, maxLength: 100 });

export const signInSchema = object({ email, password: currentPasswordSchema });

export const accountSchema = object({
  displayName: nameSchema,
  email,
  password: newPasswordSchema,
});

export const resetRequestSchema = object({ email });

export const resetConfirmationSchema = object({ code: codeSchema, password: newPasswordSchema });
