.shell {
  display: flex;
  flex-direction: column;
  height: 100dvh;

  > header {
    display: flex;
    flex: none;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--spacing-xs) var(--spacing-xl);
    min-height: 52px;
    padding: var(--spacing-xs) var(--spacing-sm) var(--spacing-xs) var(--spacing-lg);
    border-bottom: var(--border);
    background: var(--color-navigation-background);

    h1 {
      display: flex;
      align-items: center;
      gap: var(--spacing-sm);
      font-size: var(--font-size-lg);
      letter-spacing: -0.2px;

      svg {
        width: 28px;
        fill: none;
        stroke: var(--color-accent);
        stroke-linecap: round;
      }
    }

    nav {
      display: flex;
      gap: var(--spacing-xs);
    }

    a {
      align-content: center;
      min-height: var(--control-height);
      padding: 0 var(--spacing-md);
      border-radius: var(--radius-md);
      color: var(--color-text-secondary);
      font-weight: 600;
      text-decoration: none;

      &:hover {
        color: var(--color-text-primary);
      }

      &[aria-current='page'] {
        background: var(--color-surface-secondary);
        color: var(--color-text-primary);
      }
    }
  }

  > main {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
    overflow: auto;
  }
}

.account {
  display: flex;
  flex: 1 1 0;
  align-items: center;
  justify-content: end;
  gap: var(--spacing-xs);
  min-width: var(--control-height);
  color: var(--color-text-secondary);

  > span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;

    @media (width < 560px) {
      display: none;
    }
  }
}

.offline {
  --notice-radius: 0;
}
