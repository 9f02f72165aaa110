.group {
  display: flex;
  gap: 0.375rem;
  margin-inline: -1rem;
  padding: 0.3125rem 1rem;
  overflow-x: auto;
  scrollbar-width: none;
  white-space: nowrap;
}

.chip {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.375rem;
  min-height: var(--height-chip);
  padding-inline: 0.875rem;
  border: var(--hairline);
  border-radius: var(--radius-pill);
  background: var(--surface);
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-weight: 600;

  &:hover {
    background: var(--surfaceRaised);
  }
  &:has(:checked) {
    background: var(--text);
    color: var(--background);
  }
  &:has(:focus-visible) {
    outline: 2px solid var(--primaryText);
    outline-offset: 2px;
  }
  & input {
    position: absolute;
    left: 0;
    width: 100%;
    height: var(--height-touchTarget);
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}

.count {
  font-weight: 400;
}
