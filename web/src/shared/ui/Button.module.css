.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: var(--radius-md);
  font-weight: 600;
  text-align: center;
  transition: box-shadow var(--transition-duration);

  &[data-variant='primary'] {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  &[data-variant='secondary'] {
    border-color: var(--color-border);
    background: var(--color-surface);
  }

  &[data-variant='plain'] {
    color: var(--color-text-secondary);
  }

  &[data-variant='destructive'] {
    background: var(--color-status-error);
    color: var(--color-on-accent);
  }

  &:enabled:hover {
    box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 8%, transparent);
  }

  &:enabled:active {
    opacity: 0.8;
  }

  &:disabled {
    background: var(--color-surface-secondary);
    color: var(--color-text-secondary);
  }

  &[data-variant='plain']:disabled {
    background: none;
    opacity: 0.4;
  }
}

.iconButton {
  composes: button;
  width: var(--control-height);
  padding: 0;
}
