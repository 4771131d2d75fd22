.pane {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-sm);
  padding: var(--spacing-sm) var(--spacing-lg) var(--spacing-md);
  border-top: var(--border);

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    margin-right: -14px;
    font-size: var(--font-size-sm);

    h2 {
      flex: 1;
      font-size: var(--font-size-md);
      font-weight: 600;
    }
  }
}

.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-lg);
  background: var(--terminal-background);
  color: var(--terminal-timestamp);
  color-scheme: dark;
  font-size: 12px;
}

.output {
  position: relative;
  flex: 1;
  min-height: 0;

  > [role='log'] {
    height: 100%;
    padding: var(--spacing-md);
    overflow: auto;
    overflow-anchor: none;
  }

  p {
    padding: var(--spacing-xs);
    text-align: center;
  }

  pre {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    gap: 10px;
    line-height: 20px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }

  > button {
    position: absolute;
    bottom: var(--spacing-md);
    left: 50%;
    border-radius: var(--radius-full);
    translate: -50%;
  }
}

.empty {
  margin: auto;
  padding: var(--spacing-xl);
  font-size: var(--font-size-sm);
  text-align: center;

  strong {
    display: block;
    color: var(--terminal-output);
    font-size: var(--font-size-md);
  }
}

.suggestions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: var(--spacing-sm) var(--spacing-md) var(--spacing-md);

  button {
    padding: 6px var(--spacing-sm);
    border-radius: var(--radius-sm);
    background: color-mix(in srgb, currentColor 12%, transparent);
    color: var(--terminal-input);
  }
}

.form {
  display: flex;
  gap: var(--spacing-sm);
  margin-top: auto;

  > input,
  > button {
    border-radius: var(--radius-full);
  }

  > input {
    flex: 1;
    padding-inline: var(--spacing-lg);

    &:not(:placeholder-shown) {
      font-family: var(--font-code);
      font-size: var(--font-size-sm);
      font-variant-ligatures: none;
    }

    &:disabled {
      border-color: var(--color-border);
      background: var(--color-surface-secondary);
    }
  }
}
