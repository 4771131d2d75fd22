.emptyState {
  display: grid;
  justify-items: center;
  gap: var(--spacing-sm);
  max-width: 440px;
  margin: auto;
  padding: var(--spacing-xl);
  text-align: center;

  h2 {
    font-size: var(--font-size-xl);
  }

  > p {
    color: var(--color-text-secondary);
    text-wrap: balance;
  }
}

.disc {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: var(--spacing-sm);
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--color-accent);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--spacing-sm);
  margin-top: var(--spacing-md);
}
