@import 'leaflet/dist/leaflet.css';
@import './orderLayer.css';

@font-face {
  font-family: Geist;
  font-weight: 600;
  src: url('@fontsource/geist/files/geist-latin-600-normal.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  background: radial-gradient(var(--progressBackground) 1px, transparent 1.5px) 0 0 / 22px 22px
    var(--background);
  outline: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#root,
button,
.attribution {
  font:
    600 12.5px/16px Geist,
    system-ui,
    sans-serif;
  color: var(--text);
}

button {
  position: relative;
  border: 0;
  padding: 0;
  background: none;
  cursor: pointer;
  white-space: nowrap;
}
button:active {
  opacity: 0.85;
}

.leaflet-tile-pane {
  filter: var(--tileFilter);
}

[data-tone='primary'] {
  --tone: var(--primaryText);
}
[data-tone='success'] {
  --tone: var(--success);
}
[data-tone='warning'] {
  --tone: var(--warning);
}
[data-tone='danger'] {
  --tone: var(--danger);
}
[data-tone='neutral'] {
  --tone: var(--textMuted);
}

/* Centres the first marker's icon on the position. */
.sites {
  position: absolute;
  left: -17px;
  top: -41px;
  pointer-events: none;
}
.site {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
}
.site button {
  pointer-events: auto;
}

.site-name {
  max-width: 124px;
  padding: 5px 4px 3px;
  overflow: hidden;
  text-overflow: ellipsis;
  font-size: 11.5px;
  text-shadow:
    0 0 2px var(--background),
    0 0 3px var(--background),
    0 0 4px var(--background);
}

.marker {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 6px;
  padding: 3px 10px 3px 3px;
  border: 1px solid var(--border);
  border-radius: 17px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 18%);
}

/* Extends the touch target to the neighbouring marker. */
.marker::after {
  content: '';
  position: absolute;
  inset: -3px -8px -7px;
}

.marker[aria-pressed='true'] {
  box-shadow: 0 0 0 3px var(--primaryText);
}

.marker-icon {
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 13px;
  background: var(--tone);
  color: var(--surface);
}
.marker[data-icon='gate'] {
  border-radius: 12px;
}
.marker[data-icon='gate'] .marker-icon {
  border-radius: 8px;
}

.cluster {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 3px;
  width: max-content;
  min-width: 44px;
  height: 44px;
  padding: 0 9px;
  transform: translate(-50%, -50%);
  border: 3px solid var(--surface);
  border-radius: 22px;
  background: var(--tone);
  color: var(--surface);
  font-size: 14px;
  box-shadow: 0 2px 8px rgb(0 0 0 / 25%);
}

.pin {
  box-sizing: border-box;
  border: 4px solid #fff;
  border-radius: 50%;
  background: var(--primaryText);
  box-shadow: 0 0 0 8px rgb(124 196 255 / 35%);
}

.attribution {
  position: fixed;
  right: 16px;
  z-index: 1000;
  padding: 0 6px;
  border-radius: 8px;
  background: var(--surface);
  color: var(--textMuted);
  font-size: 10px;
}
