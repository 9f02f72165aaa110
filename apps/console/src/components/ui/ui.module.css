.badge {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  gap: 0.3125rem;
  min-height: var(--height-badge);
  padding-inline: 0.5625rem;
  border-radius: var(--radius-pill);
  font-size: 0.6875rem;
  font-weight: 600;
  white-space: nowrap;
  vertical-align: middle;
}

.badgeDot {
  width: 0.375rem;
  height: 0.375rem;
  border-radius: 50%;
  background: currentColor;
}

.disc {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  border-radius: 50%;
  font: 700 0.875rem var(--mantine-font-family-headings);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  min-width: 0;
  padding: clamp(1rem, 2vw, 1.25rem);
  border: var(--hairline);
  border-radius: var(--radius-panel);
  background: var(--surface);
}

.cardTitle {
  margin: 0;
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: 0;
}

.notice {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: var(--height-touchTarget);
  padding: 0.625rem 0.875rem;
  border-radius: var(--radius-notice);
  font-size: 0.8125rem;
  font-weight: 500;
}

.toast {
  position: fixed;
  bottom: 1rem;
  left: 50%;
  z-index: var(--mantine-z-index-max);
  width: max-content;
  max-width: calc(100vw - 2rem);
  padding: 0.75rem 1.125rem;
  translate: -50%;
  border: var(--hairline);
  border-radius: var(--radius-summary);
  background: var(--surface);
  box-shadow: var(--floatingShadow);
  font-weight: 500;
  pointer-events: none;

  /* The tab bar and a sheet's buttons occupy the bottom edge. */
  @media (width < 62em) {
    inset-block: 0.75rem auto;
    min-width: calc(100% - 1.5rem);
    min-height: var(--height-button);
  }
}

.quantity {
  font-family: var(--mantine-font-family-headings);
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.2;
  white-space: nowrap;

  & small {
    color: var(--textMuted);
    font: 400 0.75rem var(--mantine-font-family);
    letter-spacing: 0;
  }
}

.listRow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 0.25rem 0.75rem;
  min-height: 3.875rem;
  padding-block: 0.5rem;

  & + & {
    border-top: var(--hairline);
  }
}

.codeBlock {
  display: flex;
  align-items: flex-start;
  padding: 0.125rem 0.125rem 0.125rem 0.875rem;
  border-radius: var(--radius-input);
  background: var(--surfaceRaised);

  & pre {
    flex: 1;
    margin-block: 0.75rem;
    font: 0.78125rem/1.6 var(--mantine-font-family-monospace);
    white-space: pre-wrap;
    user-select: all;
  }
}

.skeleton {
  border: var(--hairline);
  border-radius: var(--radius-row);

  &::before {
    background: var(--surface);
  }
  &::after {
    background: var(--progressBackground);
  }
}
