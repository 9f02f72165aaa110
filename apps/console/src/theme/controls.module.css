.pressable:active {
  opacity: 0.85;
}

.button {
  flex-shrink: 0;
  height: var(--height-touchTarget);
  padding-inline: 1.125rem;
  border: var(--hairline);
  border-radius: var(--radius-pill);
  background: var(--surfaceRaised);
  color: var(--text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;

  &:hover {
    background: var(--progressBackground);
  }
  &[data-size='lg'] {
    height: var(--height-button);
    font-size: var(--mantine-font-size-md);
  }
  &[data-variant='primary'] {
    border: 0;
    background: var(--accentFill);
    color: var(--onPrimary);
  }
  &[data-variant='primary']:hover {
    filter: brightness(1.05);
  }
  &[data-variant='danger'] {
    border-color: color-mix(in srgb, var(--danger) 33%, transparent);
    background: var(--tint-danger);
    color: var(--danger);
  }
  &[data-variant='danger']:hover {
    border-color: var(--danger);
  }
  &:disabled:not([data-loading]) {
    opacity: 0.45;
  }
}

.iconButton {
  border-radius: 50%;
  background: none;
  color: var(--textMuted);

  &[data-variant='outline'] {
    border: var(--hairline);
    background: var(--surface);
    color: var(--text);
  }
  &:hover {
    background: var(--tint-neutral);
    color: var(--text);
  }
}

.pageButton {
  min-width: var(--height-touchTarget);
  height: var(--height-touchTarget);
  border: var(--hairline);
  border-radius: var(--radius-pill);
  background: var(--surface);
  color: var(--textSecondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;

  &[data-active] {
    background: var(--text);
    color: var(--background);
  }
}

.inputBox {
  /* Mantine derives the height from the size's variable in an inline style. */
  --input-height-sm: var(--height-input);
  --input-padding-y-sm: 0.4375rem;
  --input-bg: var(--surface);
  --input-bd: color-mix(in srgb, var(--text) 18%, transparent);
  --input-color: var(--text);
  --input-placeholder-color: var(--textMuted);
  --input-section-color: var(--textMuted);
  margin: 0;

  &[data-error] {
    --input-bd: var(--danger);
  }
}

.input {
  font-size: 0.90625rem;
  text-overflow: ellipsis;

  &:focus-within {
    box-shadow: 0 0 0 1px var(--input-bd);
  }
  & input {
    font-size: inherit;
  }
  /* Safari on iOS zooms in on a focused field with smaller text. */
  @media (pointer: coarse) {
    font-size: 1rem;
  }
}

.label {
  margin-bottom: 0.375rem;
  color: var(--textMuted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.hint,
.error {
  margin-top: 0.375rem;
  font-size: 0.78125rem;
  line-height: 1.35;
}

.error {
  font-weight: 500;
}

.dropdown {
  max-width: calc(100vw - 1rem);
  padding: 0.375rem;
  border: var(--hairline);
  border-radius: var(--radius-notice);
  background: var(--surface);
  box-shadow: var(--floatingShadow);
}

.options {
  max-height: 15.25rem;
  overflow-y: auto;
}

.option {
  align-items: center;
  min-height: var(--height-touchTarget);
  padding-inline: 0.75rem;
  border-radius: 0.75rem;
  color: var(--text);
  font-weight: 500;

  &:hover,
  &:focus-visible,
  &[data-combobox-selected] {
    background: var(--tint-neutral);
    outline-offset: -2px;
  }
  &:focus:not(:focus-visible, :hover) {
    background: none;
  }
}

.divider {
  border-color: var(--border);
}

.pill {
  --pill-height-sm: 1.875rem;
  background: var(--tint-primary);
  color: var(--primaryText);
  font-size: 0.8125rem;
  font-weight: 600;
}

.switchBody {
  align-items: center;
  justify-content: space-between;
  min-height: var(--height-touchTarget);
}

.switchLabel {
  font-size: 0.90625rem;
  font-weight: 500;
  line-height: 1.2;
}

.switchTrack {
  background: var(--textMuted);

  input:checked + & {
    background: var(--primary);
  }
}
