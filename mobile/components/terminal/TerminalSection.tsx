import { useTerminal } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { describeError } from '../../lib/errors';
import { useIsOnline } from '../../lib/stores/connection';
import { DeviceHeader } from '../devices/DeviceHeader';
import { Banner, Button, OfflineBanner, QueryState, Screen } from '../ui';
import { CommandBar } from './CommandBar';
import { CommandSuggestions } from './CommandSuggestions';
import { TerminalFrame, TerminalSkeleton } from './TerminalFrame';
import { TerminalOutput } from './TerminalOutput';

export function TerminalSection() {
  const { t } = useTranslation('terminal');
  const isOnline = useIsOnline();
  const terminal = useTerminal(useCurrentDevice(), isOnline);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <Screen header={<DeviceHeader section="terminal" />}>
      {terminal.linesQuery.data && <OfflineBanner />}
      <View style={styles.content}>
        {isOnline && !terminal.isConnected && (
          <Banner tone="warning" icon="flash-off-outline" message={t('deviceOffline')} />
        )}
        <QueryState query={terminal.linesQuery} skeleton={<TerminalSkeleton />}>
          {() => (
            <TerminalFrame>
              <TerminalOutput output={terminal.output} />
              {terminal.showsSuggestions && <CommandSuggestions onRun={terminal.runCommand} />}
            </TerminalFrame>
          )}
        </QueryState>
        {terminal.error && <Banner tone="error" message={describeError(terminal.error)} />}
        {!isKeyboardVisible && (
          <View style={styles.buttons}>
            <Button
              compact
              variant="secondary"
              icon="refresh"
              label={t('restart')}
              disabled={!terminal.canRestart}
              onPress={terminal.restartScript}
              style={styles.button}
            />
            <Button
              compact
              variant="secondary"
              icon="stop-outline"
              label={t('stop')}
              disabled={!terminal.canStop}
              onPress={terminal.stopScript}
              style={styles.button}
            />
          </View>
        )}
        <CommandBar terminal={terminal} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
