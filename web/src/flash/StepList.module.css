.step {
  composes: row from './List.module.css';

  &[data-status='pending'] strong {
    color: var(--color-text-secondary);
    font-weight: 400;
  }

  progress {
    width: 100%;
    height: 6px;
    margin: var(--spacing-xs) 0;
    overflow: hidden;
    border-radius: var(--radius-full);
    appearance: none;

    &::-webkit-progress-bar {
      background: color-mix(in srgb, var(--color-accent) 18%, transparent);
    }

    &::-webkit-progress-value {
      background: var(--color-accent);
    }
  }
}

.marker {
  display: grid;
  flex: none;
  align-self: start;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: var(--font-size-sm);
  font-weight: 600;

  [data-status='pending'] > & {
    background: var(--color-surface-secondary);
    color: var(--color-text-secondary);
  }

  [data-status='done'] > & {
    background: var(--color-status-success);
  }

  [data-status='failed'] > & {
    background: var(--color-status-error);
  }
}
