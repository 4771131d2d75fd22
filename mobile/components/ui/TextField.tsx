import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Sits at the end of the field, such as a button that reveals a password. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="captionEmphasized" color="textSecondary">
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        <Input
          aria-label={label}
          {...props}
          style={[styles.input, props.style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {hasError && (
        <Text role="alert" variant="caption" color="statusError">
          {error}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  field: { gap: spacing.xs + 2 },
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.borderStrong,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  input: { paddingHorizontal: spacing.md },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.statusError, boxShadow: `0 0 0 1px ${palette.statusError}` },
}));
