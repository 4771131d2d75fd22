.skeleton {
  display: grid;
  align-content: start;
  gap: var(--spacing-md);
  width: 100%;
  max-width: 560px;
  padding: var(--spacing-xl);

  @media (prefers-reduced-motion: no-preference) {
    animation: pulse 800ms ease-in-out infinite alternate;
  }

  > span {
    height: 14px;
    border-radius: var(--radius-sm);
    background: var(--color-border);

    &:nth-child(odd) {
      width: 45%;
    }

    &:last-child {
      width: 75%;
    }
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
