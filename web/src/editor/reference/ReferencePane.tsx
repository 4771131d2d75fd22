import { findReferenceEntry, getReferenceEntries, searchReference } from '@tinwire/reference';
import { chevronBack, search } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/i18n';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { EntryDetails } from './EntryDetails';
import { EntryList } from './EntryList';
import styles from './Reference.module.css';

export function ReferencePane() {
  const { t } = useTranslation();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const [entryId, setEntryId] = useState<string | null>(null);
  const entry = entryId === null ? undefined : findReferenceEntry(entryId, locale);
  const entries =
    query.trim() === ''
      ? getReferenceEntries(locale).filter(({ parentId }) => parentId === undefined)
      : searchReference(query, locale);

  return (
    <section aria-label={t('reference.title')} className={styles.pane}>
      <header>
        {entry && (
          <Button
            icon={chevronBack}
            label={t('reference.back')}
            isLabelHidden
            onClick={() => setEntryId(null)}
          />
        )}
        <h2>{t('reference.title')}</h2>
        <input
          type="search"
          aria-label={t('reference.search')}
          placeholder={t('reference.search')}
          value={query}
          spellCheck={false}
          onChange={(event) => {
            setQuery(event.target.value);
            setEntryId(null);
          }}
        />
      </header>
      <div key={`${query}/${entryId}`} tabIndex={0} className={styles.content}>
        {entry && <EntryDetails entry={entry} onOpen={setEntryId} />}
        {!entry && entries.length > 0 && <EntryList entries={entries} onOpen={setEntryId} />}
        {!entry && entries.length === 0 && (
          <EmptyState
            icon={search}
            title={t('reference.emptyTitle')}
            description={t('reference.emptyDescription')}
          />
        )}
      </div>
    </section>
  );
}
