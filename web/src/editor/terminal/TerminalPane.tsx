import { SUGGESTED_COMMANDS, useTerminal } from '@tinwire/editor';
import type { Device } from '@tinwire/protocol';
import { refresh, stopOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../shared/describeError';
import { useIsOnline } from '../../shared/liveUpdates';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { QueryState } from '../../shared/ui/QueryState';
import { CommandForm } from './CommandForm';
import styles from './Terminal.module.css';
import { TerminalOutput } from './TerminalOutput';

export function TerminalPane({ device }: { device: Device }) {
  const { t } = useTranslation('terminal');
  const isOnline = useIsOnline();
  const terminal = useTerminal(device, isOnline);
  return (
    <section aria-label={t('title')} className={styles.pane}>
      <header>
        <h2>{t('title')}</h2>
        <Button
          variant="plain"
          icon={refresh}
          label={t('restart')}
          disabled={!terminal.canRestart}
          onClick={terminal.restartScript}
        />
        <Button
          variant="plain"
          icon={stopOutline}
          label={t('stop')}
          disabled={!terminal.canStop}
          onClick={terminal.stopScript}
        />
      </header>
      {isOnline && !terminal.isConnected && <Notice tone="warning" title={t('deviceOffline')} />}
      <QueryState query={terminal.linesQuery}>
        {() => (
          <div className={styles.screen}>
            <TerminalOutput output={terminal.output} />
            {terminal.showsSuggestions && (
              <div className={styles.suggestions}>
                {SUGGESTED_COMMANDS.map((command) => (
                  <button key={command} type="button" onClick={() => terminal.runCommand(command)}>
                    <code>{command}</code>
                  </button>
                ))}
              </div>
            )}
          </div>
        )}
      </QueryState>
      {terminal.error && <Notice tone="error" title={describeError(terminal.error)} />}
      <CommandForm terminal={terminal} />
    </section>
  );
}
