.notice {
  --tone: var(--color-chart-blue);
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-sm) var(--spacing-md);
  min-height: 48px;
  padding: 6px var(--spacing-lg);
  border-radius: var(--notice-radius, var(--radius-md));
  background: color-mix(in srgb, var(--tone) 12%, transparent);
  font-size: var(--font-size-sm);

  &[data-tone='neutral'] {
    --tone: var(--color-text-secondary);
    background: var(--color-background);
  }

  &[data-tone='success'] {
    --tone: var(--color-status-success);
  }

  &[data-tone='warning'] {
    --tone: var(--color-status-warning);
  }

  &[data-tone='error'] {
    --tone: var(--color-status-error);
  }

  > span {
    color: var(--tone);
  }

  > p {
    flex: 1 1 200px;
    overflow-wrap: anywhere;
  }

  strong {
    display: block;
    font-weight: 600;
  }
}
