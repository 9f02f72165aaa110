.search {
  flex: 0 1 20rem;

  & input {
    border-color: var(--border);
    border-radius: var(--radius-pill);
  }
  & input:focus {
    border-color: var(--primaryText);
  }
  @media (width < 40em) {
    flex-grow: 1;
  }
}

.container {
  container-type: inline-size;
}

.table {
  width: 100%;
  border-spacing: 0;
  font-size: var(--mantine-font-size-sm);

  & tbody tr {
    /* Safari ignores `position` on a row; a transform also contains the title's overlay. */
    transform: translate(0);
  }
  & td {
    color: var(--textSecondary);
  }
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-width: var(--height-touchTarget);
  height: var(--height-touchTarget);
  font: inherit;

  &:hover,
  [aria-sort] > & {
    color: var(--text);
  }
}

.rowTitle {
  color: var(--text);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;

  /* Makes the whole row the target. The row's other buttons are positioned, and lie above it. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

@container (width >= 52rem) {
  .table {
    overflow: hidden;
    table-layout: fixed;
    border: var(--hairline);
    border-radius: var(--radius-panel);
    background: var(--surface);

    & th {
      box-sizing: border-box;
      padding: 0.125rem 0.5rem 0;
      color: var(--textMuted);
      font-size: 0.78125rem;
      font-weight: 500;
      text-align: start;
      white-space: nowrap;
    }
    & td {
      padding: 0.625rem 0.5rem;
      border-top: var(--hairline);
    }
    & :is(th, td):first-child {
      padding-left: 1.25rem;
    }
    & tbody tr:hover {
      background: color-mix(in srgb, var(--surfaceRaised) 50%, transparent);
    }
  }
}

/* Each row becomes a card: the title and its menu, then the labelled values. */
@container (width < 52rem) {
  .table {
    display: block;

    & thead {
      display: none;
    }
    & tbody {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
      gap: 0.5625rem;
    }
    & tr {
      display: flex;
      flex-wrap: wrap;
      align-content: space-between;
      justify-content: space-between;
      gap: 0.625rem;
      padding: 0.875rem 0.9375rem;
      border: var(--hairline);
      border-radius: var(--radius-row);
      background: var(--surface);
    }
    & tr:active {
      opacity: 0.85;
    }
    & td {
      min-width: 0;
      padding: 0;
    }
    & td:empty {
      display: none;
    }
    & td:first-child {
      width: 100%;
      padding-right: 2.25rem;
    }
    & td:last-child {
      position: absolute;
      top: 0.75rem;
      right: 0.375rem;
    }
    & td[data-label]:not(:first-child)::before {
      content: attr(data-label);
      display: block;
      margin-bottom: 0.125rem;
      color: var(--textMuted);
      font-size: 0.6875rem;
    }
  }
}
