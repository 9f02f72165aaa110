.card {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 0.875rem 0;
  padding: 1.375rem 0.25rem;
  border-radius: var(--radius-summary);
  background:
    radial-gradient(
      circle at calc(100% - 2.5rem) 7.25rem,
      transparent 6.5rem,
      rgb(0 0 0 / 9%) calc(6.5rem + 1px),
      transparent calc(6.5rem + 2px)
    ),
    radial-gradient(22rem 9rem at 88% -2rem, rgb(255 255 255 / 60%), transparent), var(--primary);
  color: var(--onPrimary);
}

.figure {
  display: grid;
  padding-inline: 1.25rem 0;
  border-left: 1px solid rgb(0 0 0 / 12%);
  outline-color: var(--onPrimary);
  font-size: 0.8125rem;
  font-weight: 500;

  &:first-child {
    border: 0;
  }
  &:hover > :last-child {
    text-decoration: underline;
  }
}

@media (width < 48em) {
  .card {
    grid-template-columns: repeat(3, 1fr);
    padding: 1rem 0;
  }
  .figure:nth-child(4) {
    border: 0;
  }
}
