import type { Terminal } from '@tinwire/editor';
import { MAX_TERMINAL_TEXT_LENGTH } from '@tinwire/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { typography } from '../../constants/typography';
import { VERBATIM_INPUT_PROPS } from '../../lib/verbatimInput';
import { CodeText } from '../code/CodeText';
import { IconButton, ListGroup, PillInput, Sheet, Touchable } from '../ui';

export function CommandBar({ terminal }: { terminal: Terminal }) {
  const { t } = useTranslation('terminal');
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  function recallCommand(command: string) {
    terminal.setCommand(command);
    setIsHistoryOpen(false);
  }

  return (
    <View style={styles.bar}>
      {terminal.history.length > 0 && (
        <IconButton
          icon="time-outline"
          label={t('history')}
          disabled={!terminal.isConnected}
          onPress={() => setIsHistoryOpen(true)}
        />
      )}
      <View style={styles.input}>
        <PillInput
          {...VERBATIM_INPUT_PROPS}
          placeholder={t('placeholder')}
          value={terminal.command}
          maxLength={MAX_TERMINAL_TEXT_LENGTH}
          disabled={!terminal.isConnected}
          onChangeText={terminal.setCommand}
          onSend={terminal.submitCommand}
          style={terminal.command !== '' && styles.code}
        />
      </View>
      {isHistoryOpen && (
        <Sheet title={t('history')} onClose={() => setIsHistoryOpen(false)}>
          <ListGroup>
            {terminal.history.map((command) => (
              <Touchable key={command} onPress={() => recallCommand(command)} style={styles.row}>
                <CodeText code={command} numberOfLines={2} />
              </Touchable>
            ))}
          </ListGroup>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flex: 1 },
  code: { ...typography.code, fontSize: 14 },
  row: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
