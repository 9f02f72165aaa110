.card {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem 0.875rem;
  border: var(--hairline);
  border-radius: var(--radius-notice);

  &:hover {
    background: var(--surfaceRaised);
  }
  &[data-checked] {
    border-color: var(--primaryText);
    background: var(--tint-primary);
  }
}

.indicator {
  border: 1.5px solid var(--textMuted);
  background: none;

  &[data-checked] {
    border-color: var(--primaryText);
  }
}
