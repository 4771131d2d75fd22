import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@tinwire/protocol';
import { z } from 'zod';
import type { Field } from '../pages/form';
import type { PageTexts } from '../pages/texts/en';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './passwords';

const MAX_EMAIL_LENGTH = 254;

/** Excludes what would let one value name several recipients, and allows letters of any script. */
const EMAIL_PATTERN = /^[^\s\p{C}@<>()[\]\\,;:"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(MAX_EMAIL_LENGTH)
  .regex(EMAIL_PATTERN);
const passwordSchema = z.string().min(1);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** The fields of every hosted form. */
export function createFields({ labels, errors, passwordHint }: PageTexts) {
  return {
    displayName: {
      label: labels.displayName,
      type: 'text',
      autocomplete: 'name',
      schema: displayNameSchema,
      invalidText: errors.displayNameLength(MAX_DISPLAY_NAME_LENGTH),
    },
    email: {
      label: labels.email,
      type: 'email',
      autocomplete: 'username',
      schema: emailSchema,
      invalidText: errors.invalidEmail,
    },
    password: {
      label: labels.password,
      type: 'password',
      autocomplete: 'current-password',
      schema: passwordSchema,
      invalidText: errors.missingPassword,
    },
    newPassword: {
      label: labels.newPassword,
      type: 'password',
      autocomplete: 'new-password',
      hint: passwordHint(MIN_PASSWORD_LENGTH),
      schema: newPasswordSchema,
      invalidText: errors.passwordLength(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH),
    },
  } satisfies Record<string, Field>;
}
