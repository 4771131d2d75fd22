import type { Scripts } from '@tinwire/editor';
import { add, codeSlash } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/ui/Button';
import { Icon } from '../shared/ui/Icon';
import styles from './Sidebar.module.css';

interface ScriptListProps {
  scripts: Scripts;
  activeFilename: string | null;
  onCreate: () => void;
}

export function ScriptList({ scripts, activeFilename, onCreate }: ScriptListProps) {
  const { t } = useTranslation('editor');
  return (
    <nav aria-label={t('scripts.title')} className={styles.scripts}>
      <header>
        <h2>{t('scripts.title')}</h2>
        <Button
          variant="plain"
          icon={add}
          label={t('newScript.title')}
          isLabelHidden
          onClick={onCreate}
        />
      </header>
      {scripts.entries.map(({ filename, hasDraft }) => (
        <button
          key={filename}
          type="button"
          aria-current={filename === scripts.openEntry?.filename}
          onClick={() => scripts.openScript(filename)}
        >
          <Icon icon={codeSlash} size={16} />
          <span className={styles.name}>{filename}</span>
          {(filename === activeFilename || hasDraft) && (
            <span className={styles.state} data-on={filename === activeFilename}>
              {t(filename === activeFilename ? 'scripts.active' : 'scripts.hasDraft')}
            </span>
          )}
        </button>
      ))}
    </nav>
  );
}
