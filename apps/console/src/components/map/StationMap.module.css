.frame {
  position: relative;
  flex: 1;
  min-height: 17.5rem;
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-panel);
  isolation: isolate;
}

/* The dotted ground is the whole basemap when the server has no tiles. */
.map {
  position: absolute;
  inset: 0;
  z-index: 0;
  border-radius: inherit;
  background: radial-gradient(var(--progressBackground) 1px, transparent 1.5px) 0 0 / 22px 22px
    var(--background);
  font: inherit;
  outline-offset: -2px;

  [data-picker] > & {
    cursor: crosshair;
  }
  & :global(.leaflet-tile-pane) {
    filter: var(--tileFilter);
  }
  & :global(.leaflet-tooltip) {
    padding: 0.25rem 0.625rem;
    border: var(--hairline);
    border-radius: var(--radius-pill);
    background: var(--surface);
    color: var(--text);
    font-size: 0.78125rem;
    font-weight: 600;
  }
  & :global(.leaflet-tooltip)::before {
    display: none;
  }
  & :global(.leaflet-control-scale-line) {
    margin: 0.625rem 0.75rem;
    border-width: 0 1px 1px;
    border-color: var(--textMuted);
    background: var(--background);
    color: var(--textSecondary);
    font-size: 0.6875rem;
    text-shadow: none;
  }
}

.pin {
  border: 4px solid #fff;
  border-radius: 50%;
  background: var(--primaryText);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--primary) 35%, transparent);
}

.attribution {
  position: absolute;
  right: 1rem;
  bottom: 0.625rem;
  max-width: calc(100% - 2rem);
  padding-inline: 0.375rem;
  border-radius: 0.5rem;
  background: var(--surface);
  color: var(--textMuted);
  font-size: 0.625rem;
}
