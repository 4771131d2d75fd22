import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  text: string;
  /** Read by screen readers. */
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** Steps back and forth through a sequence, such as days. */
export function Stepper({ text, previousLabel, nextLabel, hasNext, onStep }: StepperProps) {
  return (
    <Card padded={false} style={styles.stepper}>
      <IconButton icon="chevron-back" size={20} label={previousLabel} onPress={() => onStep(-1)} />
      <Text aria-live="polite" variant="label" align="center" style={styles.text}>
        {text}
      </Text>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingVertical: spacing.xs },
});
