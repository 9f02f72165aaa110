.welcome {
  display: grid;
  grid-template-columns: minmax(0, 23rem);
  place-content: center;
  gap: 2rem;
  min-height: 100dvh;
  padding: 1.5rem 1.5rem 8vh;
}

.logoMark {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: var(--radius-input);
  background: var(--accentFill);
  color: var(--onPrimary);
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.75rem;
  min-width: 0;
  max-width: 90rem;
  margin-inline: auto;
  padding: 0.75rem 1rem 6.5rem;
  outline: none;
}

.sidebar,
.navigation,
.link {
  display: flex;
}

.link {
  align-items: center;
  border-radius: var(--radius-pill);
  color: var(--textMuted);
  font-weight: 500;

  &:hover {
    background: var(--surfaceRaised);
    color: var(--text);
  }
  &:active {
    opacity: 0.85;
  }
  &[aria-current] {
    background: var(--accentFill);
    color: var(--onPrimary);
    font-weight: 600;
  }
}

.menuButton {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-width: var(--height-touchTarget);
  min-height: var(--height-touchTarget);
  padding: 0.125rem;
  border-radius: var(--radius-pill);

  &:hover {
    background: var(--surfaceRaised);
  }
}

.districtButton {
  composes: menuButton;
  padding-inline: 0.9375rem 0.75rem;
  border: var(--hairline);
  background: var(--surface);
}

.skipLink:not(:focus) {
  translate: 0 -5rem;
}

@media (width >= 62em) {
  .shell {
    display: flex;
  }
  .main {
    padding: 2rem 2rem 3rem 1.75rem;
  }
  .sidebar {
    position: sticky;
    top: 1rem;
    flex: 0 0 15rem;
    flex-direction: column;
    gap: 1rem;
    height: calc(100dvh - 2rem);
    margin: 1rem 0 1rem 1rem;
    padding: 1rem 0.875rem;
    overflow-y: auto;
    border: var(--hairline);
    border-radius: var(--radius-panel);
    background: var(--surface);
  }
  .navigation {
    flex: 1;
    flex-direction: column;
    gap: 0.125rem;
  }
  .link {
    gap: 0.75rem;
    min-height: var(--height-touchTarget);
    padding-inline: 0.9375rem;
    font-size: 0.90625rem;
  }
  .sectionTitle {
    margin: 1.25rem 0 0.375rem 0.9375rem;
    color: var(--textMuted);
    font-size: 0.6875rem;
    font-weight: 600;
    letter-spacing: 0.04em;
    text-transform: uppercase;
  }
}

/* The sidebar becomes a top bar, and its links the phone app's floating tab bar. */
@media (width < 62em) {
  .sidebar {
    gap: 0.625rem;
    padding: 1rem 1rem 0.25rem;

    & > :last-child {
      margin-left: auto;
    }
  }
  .navigation {
    position: fixed;
    inset: auto 0.625rem 0.875rem;
    z-index: var(--mantine-z-index-app);
    max-width: 30rem;
    height: var(--height-tabBar);
    margin-inline: auto;
    padding: 0.375rem;
    border: var(--hairline);
    border-radius: var(--radius-pill);
    background: var(--surface);
    box-shadow: var(--floatingShadow);
  }
  html:has(.navigation) {
    scroll-padding-bottom: 6rem;
  }
  .link {
    flex: auto;
    min-width: var(--height-touchTarget);
    flex-direction: column;
    justify-content: center;
    gap: 0.125rem;
    font-size: 10.5px;
    white-space: nowrap;
  }
  .sectionTitle,
  .sidebar .logoText {
    display: none;
  }
}
