import { DIFF_MARKERS, useDiffRows } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui/Button';
import { Code } from '../Code';
import styles from './DiffView.module.css';

interface DiffViewProps {
  oldText: string;
  newText: string;
  oldLabel: string;
  newLabel: string;
}

export function DiffView({ oldText, newText, oldLabel, newLabel }: DiffViewProps) {
  const { t } = useTranslation('editor');
  const { rows, hasMoreRows, showMoreRows } = useDiffRows(oldText, newText);
  if (rows.length === 0) return <p className={styles.equal}>{t('diff.equal')}</p>;
  return (
    <div tabIndex={0} className={styles.diff}>
      <header>
        <span data-kind="removed">{`${DIFF_MARKERS.removed} ${oldLabel}`}</span>
        <span data-kind="added">{`${DIFF_MARKERS.added} ${newLabel}`}</span>
      </header>
      {rows.map((row, index) =>
        row.kind === 'collapsed' ? (
          <p key={index}>{t('diff.collapsed', { count: row.lineCount })}</p>
        ) : (
          <pre key={index} data-kind={row.kind}>
            <span className={styles.lineNumber}>{row.lineNumber}</span>
            <span>{DIFF_MARKERS[row.kind]}</span>
            <Code source={row.text} />
          </pre>
        ),
      )}
      {hasMoreRows && <Button variant="plain" label={t('diff.showMore')} onClick={showMoreRows} />}
    </div>
  );
}
