.diff {
  overflow: auto;
  border: var(--border);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  font-size: var(--font-size-sm);

  > header {
    display: flex;
    flex-wrap: wrap;
    gap: var(--spacing-sm);
    padding: var(--spacing-md);
    border-bottom: var(--border);

    span {
      padding: 2px 10px;
      border-radius: var(--radius-full);
      font-weight: 600;
    }
  }

  > p {
    padding: var(--spacing-xs);
    background: var(--color-navigation-background);
    color: var(--color-text-secondary);
    text-align: center;
  }

  > pre {
    display: grid;
    grid-template-columns: 5ch 1ch minmax(0, 1fr);
    gap: var(--spacing-sm);
    line-height: 1.7;
    white-space: pre-wrap;
    overflow-wrap: anywhere;

    code {
      color: var(--color-text-primary);
    }
  }

  [data-kind='added'] {
    color: var(--color-status-success);
  }

  [data-kind='removed'] {
    color: var(--color-status-error);
  }

  [data-kind='added'],
  [data-kind='removed'] {
    background: color-mix(in srgb, currentColor 10%, transparent);
  }
}

.lineNumber {
  color: var(--color-text-secondary);
  text-align: end;
}

.equal {
  composes: diff;
  align-content: center;
  padding: var(--spacing-xl);
  color: var(--color-text-secondary);
  text-align: center;
}
