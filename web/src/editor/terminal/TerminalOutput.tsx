import { formatDayHeading, formatTerminalLine, type Terminal } from '@tinwire/editor';
import type { TerminalLine } from '@tinwire/protocol';
import { arrowDown } from 'ionicons/icons';
import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/i18n';
import { Button } from '../../shared/ui/Button';
import styles from './Terminal.module.css';

export function TerminalOutput({ output }: { output: Terminal['output'] }) {
  const { t } = useTranslation('terminal');
  const logRef = useRef<HTMLDivElement>(null);
  const { lines, isFollowing } = output;

  useLayoutEffect(() => {
    if (isFollowing) logRef.current?.scrollTo({ top: logRef.current.scrollHeight });
  }, [lines, isFollowing]);

  if (lines.length === 0) {
    return (
      <p className={styles.empty}>
        <strong>{t('emptyTitle')}</strong> {t('emptyDescription')}
      </p>
    );
  }
  return (
    <div className={styles.output}>
      <div
        ref={logRef}
        role="log"
        aria-label={t('output')}
        tabIndex={0}
        onScroll={({ currentTarget: log }) =>
          output.handleScroll(log.scrollTop, log.scrollHeight - log.clientHeight)
        }
      >
        {lines.map((line, index) => (
          <OutputLine key={line.id} line={line} previousTs={lines[index - 1]?.ts} />
        ))}
      </div>
      {!isFollowing && (
        <Button
          variant="primary"
          icon={arrowDown}
          label={t('scrollToEnd')}
          onClick={output.resumeFollowing}
        />
      )}
    </div>
  );
}

interface OutputLineProps {
  line: TerminalLine;
  previousTs: number | undefined;
}

const OutputLine = memo(function OutputLine({ line, previousTs }: OutputLineProps) {
  const { t } = useTranslation('terminal');
  const locale = useLocale();
  const { time, text, color } = formatTerminalLine(line, t, locale);
  const dayHeading = formatDayHeading(line.ts, previousTs, locale);
  return (
    <>
      {dayHeading !== null && <p>{dayHeading}</p>}
      <pre>
        <time>{time}</time>
        <span style={{ color }}>{text}</span>
      </pre>
    </>
  );
});
