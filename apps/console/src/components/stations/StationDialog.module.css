.grid {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  gap: 1rem 1.5rem;

  & > * {
    grid-column: 1;
  }
}

.map {
  display: flex;

  @media (width >= 52em) {
    grid-area: 1 / 2 / span 5;
  }
}
