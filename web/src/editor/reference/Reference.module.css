.pane {
  display: flex;
  flex-direction: column;

  > header {
    display: flex;
    align-items: center;
    gap: var(--spacing-md);
    padding: 10px var(--spacing-lg);

    h2 {
      font-size: var(--font-size-md);
      font-weight: 600;
    }

    input {
      flex: 1;
    }
  }
}

.content {
  flex: 1;
  padding: 0 var(--spacing-lg) var(--spacing-lg);
  overflow: auto;
  font-size: var(--font-size-sm);
  overflow-wrap: anywhere;
  outline-offset: -2px;
}

.rows {
  display: grid;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-md);
  background: var(--color-surface);

  > * {
    display: grid;
    padding: var(--spacing-sm) var(--spacing-md);
    outline-offset: -2px;
  }

  > * + * {
    border-top: var(--border);
  }

  > button code {
    color: var(--syntax-command);
  }

  > button:hover {
    background: var(--color-navigation-background);
  }

  small {
    color: var(--color-text-secondary);
    font-size: inherit;
  }
}

.argument {
  grid-template-columns: auto auto;
  justify-content: space-between;
  column-gap: var(--spacing-md);

  p {
    grid-column: span 2;
  }

  small {
    text-align: end;
  }
}

.details {
  display: grid;
  gap: var(--spacing-md);

  section {
    display: grid;
    gap: 6px;
  }

  h3 {
    font-size: var(--font-size-lg);
  }

  h4 {
    margin: 0;
    font-weight: 600;
  }

  h4,
  hgroup p {
    color: var(--color-text-secondary);
  }

  pre {
    padding: var(--spacing-sm) var(--spacing-md);
    border: var(--border);
    border-radius: var(--radius-md);
    background: var(--color-surface);
    font-size: 12px;
    line-height: 1.6;
    white-space: pre-wrap;
  }
}
