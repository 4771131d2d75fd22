.hero {
  width: 100%;
  max-height: 190px;
  border-radius: var(--radius-xl);
  background: color-mix(in srgb, var(--color-accent) 12%, transparent);
}

@media (prefers-color-scheme: light) {
  .dark {
    display: none;
  }
}

@media (prefers-color-scheme: dark) {
  .light {
    display: none;
  }
}
