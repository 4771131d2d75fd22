import { SUGGESTED_COMMANDS } from '@tinwire/editor';
import { terminalColors } from '@tinwire/theme';
import { ScrollView, StyleSheet } from 'react-native';
import { applyOpacity, MIN_TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { Text, Touchable } from '../ui';

export function CommandSuggestions({ onRun }: { onRun: (command: string) => void }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.commands}
    >
      {SUGGESTED_COMMANDS.map((command) => (
        <Touchable key={command} onPress={() => onRun(command)} style={styles.touchTarget}>
          <Text variant="code" style={styles.command}>
            {command}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  commands: { gap: 6, paddingHorizontal: spacing.sm + 2, paddingBottom: spacing.xs },
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  command: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.sm,
    fontSize: 12,
    color: terminalColors.input,
    backgroundColor: applyOpacity(terminalColors.input),
  },
});
