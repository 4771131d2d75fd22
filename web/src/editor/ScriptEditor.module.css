.editor {
  --notice-radius: 0;
  display: contents;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-sm);
  padding: var(--spacing-sm) var(--spacing-lg);
  border-bottom: var(--border);

  > hgroup {
    flex: 1 1 120px;
    overflow-wrap: anywhere;

    h2 {
      font-size: var(--font-size-md);
      font-weight: 600;
    }

    p {
      color: var(--color-text-secondary);
      font-size: var(--font-size-sm);
    }
  }

  > div {
    display: flex;
    flex-wrap: wrap;
  }
}

.mainActions {
  gap: var(--spacing-sm);
}

.code {
  flex: 1;
  min-height: 0;
}

.hint {
  padding: var(--spacing-sm) var(--spacing-lg);
  border-top: var(--border);
  color: var(--color-text-secondary);
  font-size: var(--font-size-sm);

  code {
    margin-right: var(--spacing-md);
    color: var(--syntax-command);
  }

  mark {
    background: color-mix(in srgb, var(--color-accent) 12%, transparent);
    color: var(--color-text-primary);
    text-decoration: underline;
  }
}
