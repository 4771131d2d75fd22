.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-md);
  padding: var(--spacing-lg);

  dl {
    display: flex;
    flex-wrap: wrap;
    gap: var(--spacing-md) var(--spacing-xxl);
    margin: 0;
  }

  dd {
    margin: 0;
    font-size: var(--font-size-lg);
    font-weight: 600;
  }
}

.badge {
  padding: 3px 10px;
  border-radius: var(--radius-full);
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--color-status-success);
  font-size: var(--font-size-sm);
  font-weight: 600;
}

.checkbox {
  width: 18px;
  height: 18px;
  margin: 1px;
  accent-color: var(--color-accent);
}
