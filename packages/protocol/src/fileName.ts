import { textSchema } from './common';
import { MAX_FILE_NAME_LENGTH } from './limits';

// eslint-disable-next-line no-control-regex -- control characters are what this rejects
const FORBIDDEN_PATTERN = /^\.|\.\.|[/\\\x00-\x1f]/;

/** A board has no directories, so the path of a file is its name. */
export const fileNameSchema = textSchema
  .trim()
  .normalize()
  .min(1)
  .max(MAX_FILE_NAME_LENGTH)
  .refine(
    (name) => !FORBIDDEN_PATTERN.test(name),
    'must not start with "." or contain "..", a slash or a control character',
  );
