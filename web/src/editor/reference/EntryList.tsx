import type { ReferenceEntry } from '@tinwire/reference';
import styles from './Reference.module.css';

interface EntryListProps {
  entries: ReferenceEntry[];
  onOpen: (entryId: string) => void;
}

export function EntryList({ entries, onOpen }: EntryListProps) {
  return (
    <div className={styles.rows}>
      {entries.map(({ id, command, summary }) => (
        <button key={id} type="button" onClick={() => onOpen(id)}>
          <code>{command}</code> <small>{summary}</small>
        </button>
      ))}
    </div>
  );
}
