import { useId, type ReactNode } from 'react';
import styles from './Picker.module.css';

interface PickerProps {
  label: string;
  options: { id: string; title: string; description: string }[];
  selectedId: string;
  onSelect: (id: string) => void;
  /** The preview of the selected option. */
  children: ReactNode;
}

export function Picker({ label, options, selectedId, onSelect, children }: PickerProps) {
  const groupName = useId();
  return (
    <div className={styles.picker}>
      <div role="radiogroup" aria-label={label}>
        {options.map(({ id, title, description }) => (
          <label key={id}>
            <input
              type="radio"
              name={groupName}
              checked={id === selectedId}
              onChange={() => onSelect(id)}
            />
            <strong>{title}</strong>
            <small>{description}</small>
          </label>
        ))}
      </div>
      {children}
    </div>
  );
}
