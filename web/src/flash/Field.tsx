import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './Field.module.css';

interface FieldProps extends ComponentProps<'input'> {
  label: string;
  onChangeText: (text: string) => void;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
}

export function Field({ label, onChangeText, error, hint, trailing, ...inputProps }: FieldProps) {
  const inputId = useId();
  const noteId = useId();
  return (
    <div className={styles.field} data-invalid={error !== undefined}>
      <label htmlFor={inputId}>{label}</label>
      <div>
        <input
          id={inputId}
          autoComplete="off"
          spellCheck={false}
          aria-invalid={error !== undefined}
          aria-describedby={noteId}
          onChange={(event) => onChangeText(event.target.value)}
          {...inputProps}
        />
        {trailing}
      </div>
      <p id={noteId} aria-live="polite">
        {error ?? hint}
      </p>
    </div>
  );
}
