import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Touchable } from './Touchable';

interface PillInputProps extends InputProps {
  value: string;
  /** Also the label for screen readers. */
  placeholder: string;
  /** Never called while `value` is blank. */
  onSend: () => void;
  disabled?: boolean;
  /** Blocks sending, but not typing. */
  sendDisabled?: boolean;
}

export function PillInput({ onSend, disabled, sendDisabled, style, ...props }: PillInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canSend = !disabled && !sendDisabled && props.value.trim() !== '';
  return (
    <View style={[styles.pill, disabled && styles.disabled]}>
      <Input
        aria-label={props.placeholder}
        aria-disabled={disabled}
        readOnly={disabled}
        enterKeyHint={props.multiline ? 'enter' : 'send'}
        submitBehavior={props.multiline ? 'newline' : 'submit'}
        onSubmitEditing={canSend ? () => onSend() : undefined}
        {...props}
        style={[styles.input, style]}
      />
      <Touchable
        aria-label={t('actions.send')}
        disabled={!canSend}
        onPress={() => onSend()}
        style={styles.sendButton}
      >
        <View style={[styles.sendDisc, canSend && styles.sendDiscEnabled]}>
          <Icon name="arrow-up" color={canSend ? 'onAccent' : 'textSecondary'} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: MIN_TOUCH_TARGET / 2 + 1,
    backgroundColor: palette.surface,
  },
  disabled: { backgroundColor: palette.surfaceSecondary },
  input: { maxHeight: 132, paddingVertical: spacing.md },
  sendButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 5 },
  sendDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.border,
  },
  sendDiscEnabled: { backgroundColor: palette.accent },
}));
