.list {
  padding: var(--spacing-sm);
  overflow: auto;

  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: var(--control-height);
    padding-left: var(--spacing-sm);

    h2 {
      color: var(--color-text-secondary);
      font-size: var(--font-size-sm);
      font-weight: 600;
    }
  }

  > button {
    display: flex;
    align-items: center;
    gap: 10px;
    width: 100%;
    min-height: var(--control-height);
    padding: 6px var(--spacing-sm);
    border: 1px solid transparent;
    border-radius: var(--radius-md);
    color: var(--color-accent);

    &:hover {
      background: var(--color-surface-secondary);
    }

    &[aria-current='true'] {
      border-color: var(--color-border);
      background: var(--color-surface);
    }
  }
}

.devices {
  composes: list;
  grid-area: devices;
}

.scripts {
  composes: list;
  grid-area: scripts;
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 12%, transparent);
}

.name {
  flex: 1;
  color: var(--color-text-primary);
  font-size: 14px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.state {
  display: flex;
  align-items: center;
  gap: 5px;
  color: var(--color-text-secondary);
  font-size: 12px;
  font-weight: 400;

  &::before {
    content: '';
    flex: none;
    width: 6px;
    height: 6px;
    border-radius: 50%;
    background: currentColor;
  }

  &[data-on='true']::before {
    background: var(--color-status-success);
  }
}
