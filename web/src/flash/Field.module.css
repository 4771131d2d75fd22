.field {
  display: grid;
  gap: 6px;

  > div {
    display: flex;
    gap: var(--spacing-sm);
  }

  input {
    flex: 1;
  }

  label,
  p {
    color: var(--color-text-secondary);
    font-size: var(--font-size-sm);
  }

  label {
    font-weight: 600;
  }

  &[data-invalid='true'] {
    input {
      border-color: var(--color-status-error);
      outline-color: var(--color-status-error);
    }

    p {
      color: var(--color-status-error);
    }
  }
}
