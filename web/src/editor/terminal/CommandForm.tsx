import type { Terminal } from '@tinwire/editor';
import { MAX_TERMINAL_TEXT_LENGTH } from '@tinwire/protocol';
import { arrowUp } from 'ionicons/icons';
import { useState, type KeyboardEvent, type SubmitEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui/Button';
import styles from './Terminal.module.css';

/** The command line. The up and down arrows step through the history, as in a shell. */
export function CommandForm({ terminal }: { terminal: Terminal }) {
  const { t } = useTranslation('terminal');
  const [typedCommand, setTypedCommand] = useState('');
  /** -1 stands for `typedCommand`. */
  const [historyIndex, setHistoryIndex] = useState(-1);

  function typeCommand(command: string) {
    terminal.setCommand(command);
    setTypedCommand(command);
    setHistoryIndex(-1);
  }

  function recallCommand(event: KeyboardEvent) {
    const step = { ArrowUp: 1, ArrowDown: -1 }[event.key];
    if (!step) return;
    event.preventDefault();
    const index = Math.max(-1, Math.min(historyIndex + step, terminal.history.length - 1));
    terminal.setCommand(terminal.history[index] ?? typedCommand);
    setHistoryIndex(index);
  }

  function submitForm(event: SubmitEvent) {
    event.preventDefault();
    terminal.submitCommand();
    typeCommand('');
  }

  return (
    <form className={styles.form} onSubmit={submitForm}>
      <input
        aria-label={t('placeholder')}
        placeholder={t('placeholder')}
        value={terminal.command}
        maxLength={MAX_TERMINAL_TEXT_LENGTH}
        disabled={!terminal.isConnected}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        onChange={(event) => typeCommand(event.target.value)}
        onKeyDown={recallCommand}
      />
      <Button
        type="submit"
        variant="primary"
        icon={arrowUp}
        label={t('run')}
        isLabelHidden
        disabled={!terminal.isConnected || terminal.command.trim() === ''}
      />
    </form>
  );
}
