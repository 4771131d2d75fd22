.picker {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) minmax(0, 2fr);
  gap: var(--spacing-md);
  height: 460px;
  min-height: 160px;

  > [role='radiogroup'] {
    overflow: auto;
  }

  label {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-items: center;
    column-gap: 10px;
    padding: var(--spacing-sm) var(--spacing-md);
    border: 1px solid transparent;
    border-radius: var(--radius-md);
    cursor: pointer;

    &:hover {
      background: var(--color-surface-secondary);
    }

    &:has(:checked) {
      border-color: var(--color-border);
      background: var(--color-surface);
    }
  }

  input {
    margin: 0;
    accent-color: var(--color-accent);
  }

  strong {
    font-weight: 600;
  }

  small {
    grid-column: 2;
    color: var(--color-text-secondary);
    font-size: var(--font-size-sm);
  }
}
