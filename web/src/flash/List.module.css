.list {
  margin: 0;
  padding: 0;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  list-style: none;

  > * + * {
    border-top: var(--border);
  }
}

.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  width: 100%;
  padding: var(--spacing-md) var(--spacing-lg);
  color: var(--color-accent);
  outline-offset: -3px;

  &:enabled:hover {
    background: var(--color-navigation-background);
  }
}

.texts {
  display: grid;
  flex: 1;
  gap: 2px;
  color: var(--color-text-primary);
  overflow-wrap: anywhere;

  strong {
    font-weight: 600;
  }
}

.caption {
  color: var(--color-text-secondary);
  font-size: var(--font-size-sm);
  font-variant-numeric: tabular-nums;
}

.group {
  display: grid;
  gap: var(--spacing-sm);
}
