import { textSchema } from './common';
import { FORBIDDEN_FILE_NAME_PATTERN, MAX_FILE_NAME_LENGTH } from './limits';

/** A board has no directories, so the path of a file is its name. */
export const fileNameSchema = textSchema
  .trim()
  .normalize()
  .min(1)
  .max(MAX_FILE_NAME_LENGTH)
  .refine(
    (name) => !FORBIDDEN_FILE_NAME_PATTERN.test(name),
    'must not start with "." or contain "..", a slash or a control character',
  );
