.overlay {
  background: var(--scrim);
}

.content {
  --padding: 1.75rem;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-sheet);
  background: var(--surface);
}

.form {
  display: contents;
}

.header {
  padding: var(--padding) var(--padding) 0.75rem;
}

.title {
  outline: none;
  font: 700 1.4375rem/1.2 var(--mantine-font-family-headings);
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  padding: 0.25rem var(--padding) 1rem;
  overflow-y: auto;
  scroll-padding-block: 3rem;
  /* The line at the bottom edge shows only while more content lies below. */
  background:
    linear-gradient(var(--surface) 0 0) bottom / 100% 3px no-repeat local,
    linear-gradient(var(--border) 0 0) bottom / 100% 1px no-repeat;
}

.footer {
  display: grid;
  gap: 0.75rem;
  padding: 0.75rem var(--padding) var(--padding);
  outline: none;
}

.buttons {
  display: flex;
  justify-content: flex-end;
  gap: 0.5rem;

  & > * {
    flex: 1 0 auto;
    max-width: 12rem;
  }
  & > :last-child {
    flex-grow: 2;
    max-width: 20rem;
  }
}

@media (width < 40em) {
  .inner {
    align-items: flex-end;
    padding: 0.5rem;
  }
  .content {
    --padding: 1.25rem;
    flex-basis: 100%;
    max-height: calc(100dvh - 1rem);
  }
  .title {
    margin-top: 0.25rem;
    font-size: 1.25rem;
  }
}
