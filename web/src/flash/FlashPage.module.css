.page {
  --control-height: 44px;

  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--spacing-xl) 48px;
  width: 100%;
  max-width: 960px;
  margin: 0 auto;
  padding: var(--spacing-lg);

  @media (min-width: 800px) {
    grid-template-columns: minmax(0, 1fr) 350px;
    padding: 48px var(--spacing-xl);
  }
}

.main {
  display: grid;
  gap: 20px;

  h2 {
    font-size: var(--font-size-xxl);
    letter-spacing: -0.5px;
    line-height: 1.2;
    overflow-wrap: anywhere;
  }

  hgroup p {
    margin-top: var(--spacing-sm);
    color: var(--color-text-secondary);
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-sm);

  > button {
    padding: 0 var(--spacing-xl);
  }
}

.side summary {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  padding: var(--spacing-md) var(--spacing-lg);
  color: var(--color-accent);
  font-weight: 600;
  cursor: pointer;
}
