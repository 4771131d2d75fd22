.dialog {
  width: 460px;
  max-height: min(720px, 90dvh);
  padding: var(--spacing-xl);
  border: var(--border);
  border-radius: var(--radius-xl);
  background: var(--color-navigation-background);
  color: inherit;
  box-shadow: 0 24px 64px rgb(0 0 0 / 25%);

  &[open] {
    display: flex;
    flex-direction: column;
    gap: var(--spacing-lg);
    animation: enter var(--transition-duration) ease-out;
  }

  &[data-wide='true'] {
    width: 920px;
  }

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  > header {
    display: grid;
    gap: var(--spacing-xs);
    padding-right: var(--spacing-xxl);
    overflow-wrap: anywhere;

    h2 {
      font-size: var(--font-size-xl);
    }

    p {
      color: var(--color-text-secondary);
    }
  }

  > footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: end;
    gap: var(--spacing-sm);
  }
}

.close {
  position: absolute;
  top: var(--spacing-lg);
  right: var(--spacing-lg);
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
