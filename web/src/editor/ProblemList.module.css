.problems {
  flex: none;
  max-height: 30%;
  margin: 0;
  padding: 0;
  overflow: auto;
  font-size: var(--font-size-sm);

  > li {
    --tone: var(--color-status-error);
    display: flex;
    align-items: center;
    gap: var(--spacing-md);
    padding: var(--spacing-xs) var(--spacing-lg);
    border-top: var(--border);
    background: color-mix(in srgb, var(--tone) 8%, transparent);

    &[data-severity='warning'] {
      --tone: var(--color-status-warning);
    }
  }
}

.problem {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--spacing-md);
  min-height: var(--control-height);
  overflow-wrap: anywhere;

  > [role='img'] {
    display: flex;
    color: var(--tone);
  }

  strong {
    font-weight: 600;
  }

  &:hover strong {
    text-decoration: underline;
  }
}
