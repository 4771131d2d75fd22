import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { describeError } from '../../lib/errors';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface PromptSheetProps extends Omit<SheetProps, 'children'> {
  label: string;
  initialValue?: string;
  /** "Save" unless given. */
  submitLabel?: string;
  inputProps?: Partial<TextFieldProps>;
  /** Returns the message to show when `text` is not acceptable. */
  validate?: (text: string) => string | undefined;
  /** May return a promise. The sheet closes on success, and keeps the text after an error. */
  onSubmit: (text: string) => unknown;
}

/** Asks for one line of text, which it trims. */
export function PromptSheet({ title, message, inputProps, ...formProps }: PromptSheetProps) {
  const inputRef = useRef<TextInput>(null);
  // `autoFocus` would act while the field is still off screen, and scroll the sheet's container.
  const focusInput = () => inputRef.current?.focus();
  return (
    <Sheet title={title} message={message} onOpened={focusInput} onClose={formProps.onClose}>
      <PromptForm {...formProps} inputProps={{ ...inputProps, ref: inputRef }} />
    </Sheet>
  );
}

// The text lives below the sheet's portal: state passed through it arrives late and moves the caret.
function PromptForm({
  label,
  initialValue = '',
  submitLabel,
  inputProps,
  validate,
  onSubmit,
  onClose,
}: Omit<PromptSheetProps, 'title'>) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const submission = useMutation({
    mutationFn: async (trimmedText: string) => await onSubmit(trimmedText),
    onError: (cause) => setError(describeError(cause)),
  });

  function submitText() {
    const validationError = validate?.(text.trim());
    setError(validationError);
    if (validationError === undefined && !submission.isPending) {
      submission.mutate(text.trim(), { onSuccess: () => onClose() });
    }
  }

  return (
    <>
      <TextField
        enterKeyHint="done"
        submitBehavior="submit"
        {...inputProps}
        label={label}
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={submitText}
      />
      <Button
        label={submitLabel ?? t('actions.save')}
        loading={submission.isPending}
        onPress={submitText}
      />
    </>
  );
}
