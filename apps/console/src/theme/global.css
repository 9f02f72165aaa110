@import '@mantine/core/styles.layer.css';
@import 'leaflet/dist/leaflet.css' layer(leaflet);
@import '@fontsource/bricolage-grotesque/700.css';
@import '@fontsource/geist/400.css';
@import '@fontsource/geist/500.css';
@import '@fontsource/geist/600.css';

:root {
  --accentFill: linear-gradient(160deg, var(--primaryHighlight), var(--primary) 75%);
  --hairline: 1px solid var(--border);
  --floatingShadow: 0 12px 32px rgb(0 0 0 / 22%);
}

body {
  min-height: 100dvh;
  overflow-wrap: anywhere;
}

body::before {
  content: '';
  position: absolute;
  inset: 0 0 auto;
  z-index: -1;
  height: 24rem;
  background: radial-gradient(min(34rem, 70vw) 22rem at 92% 0, var(--primary), transparent);
  opacity: 0.22;
}

h1,
h2 {
  letter-spacing: -0.02em;
}

a {
  color: inherit;
  text-decoration: none;
}

svg {
  flex-shrink: 0;
}

:where(a, button, [tabindex='0']):focus-visible {
  outline: 2px solid var(--primaryText);
  outline-offset: 2px;
}
