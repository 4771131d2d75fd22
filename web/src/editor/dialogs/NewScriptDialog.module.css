.preview {
  padding: var(--spacing-md) var(--spacing-lg);
  overflow: auto;
  border: var(--border);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  font-size: var(--font-size-sm);
  line-height: 1.6;
}

.form {
  display: flex;
  justify-content: end;
  gap: var(--spacing-sm);

  label {
    display: flex;
    flex: 0 1 360px;
    align-items: center;
    gap: var(--spacing-md);
    min-width: 0;
  }

  input {
    flex: 1;
  }
}
