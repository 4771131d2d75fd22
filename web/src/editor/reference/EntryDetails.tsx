import { findReferenceEntry, getReferenceEntries, type ReferenceEntry } from '@tinwire/reference';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Code } from '../Code';
import { EntryList } from './EntryList';
import styles from './Reference.module.css';

interface EntryDetailsProps {
  entry: ReferenceEntry;
  onOpen: (entryId: string) => void;
}

export function EntryDetails({ entry, onOpen }: EntryDetailsProps) {
  const { t } = useTranslation();
  const members = getReferenceEntries(entry.lang).filter(({ parentId }) => parentId === entry.id);
  const relatedEntries = entry.related.flatMap((id) => findReferenceEntry(id, entry.lang) ?? []);
  return (
    <article className={styles.details}>
      <hgroup>
        <h3>
          <code>{entry.command}</code>
        </h3>
        <p>{entry.summary}</p>
      </hgroup>
      <pre>
        <Code source={entry.syntax} />
      </pre>
      {entry.details !== undefined && <Prose text={entry.details} />}
      {entry.args.length > 0 && (
        <Section title={t('reference.arguments')}>
          <div className={styles.rows}>
            {entry.args.map(({ name, type, desc, defaultValue, allowedValues }) => (
              <div key={name} className={styles.argument}>
                <Code source={defaultValue === undefined ? name : `${name} = ${defaultValue}`} />
                <small>{allowedValues === undefined ? type : `${type} · ${allowedValues}`}</small>
                <Prose text={desc} />
              </div>
            ))}
          </div>
        </Section>
      )}
      <Section title={t('reference.example')}>
        <pre>
          <Code source={entry.example} />
        </pre>
        {entry.wiring && <Prose text={entry.wiring.note} />}
      </Section>
      {members.length > 0 && (
        <Section title={t('reference.members')}>
          <EntryList entries={members} onOpen={onOpen} />
        </Section>
      )}
      {relatedEntries.length > 0 && (
        <Section title={t('reference.related')}>
          <EntryList entries={relatedEntries} onOpen={onOpen} />
        </Section>
      )}
    </article>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h4>{title}</h4>
      {children}
    </section>
  );
}

/** Backticks in `text` enclose code. */
function Prose({ text }: { text: string }) {
  return (
    <p>
      {text
        .split('`')
        .map((part, index) => (index % 2 === 1 ? <code key={index}>{part}</code> : part))}
    </p>
  );
}
