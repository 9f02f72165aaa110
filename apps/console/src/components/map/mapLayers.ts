import type { Coordinates, Station } from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import * as L from 'leaflet';
import { getToneStyle } from '@/theme/theme';
import classes from './StationMap.module.css';

export const MAX_ZOOM = 19;
export const SITE_ZOOM = 14;
/** Below this level a pin says little about a site, so the map zooms in on it. */
const MIN_USEFUL_ZOOM = 9;

export function createMap(container: HTMLElement): L.Map {
  const zoomAnimation = !matchMedia('(prefers-reduced-motion)').matches;
  const map = L.map(container, {
    minZoom: 2,
    maxZoom: MAX_ZOOM,
    zoomAnimation,
    zoomControl: false,
    attributionControl: false,
    // The wheel scrolls the page or the form around the map.
    scrollWheelZoom: false,
    worldCopyJump: true,
  });
  return map.setView([30, 0], 2).addControl(L.control.scale({ imperial: false, position: 'topleft' }));
}

export function createStationMarker(station: Station, onClick: () => void): L.Layer {
  const { label, tone } = statusBadges[station.status];
  // Leaflet would parse a string as HTML.
  const tooltip = Object.assign(document.createElement('span'), {
    textContent: `${station.name} · ${label}`,
  });
  const style = {
    radius: 7,
    weight: 1.5,
    color: 'var(--surface)',
    fillColor: getToneStyle(tone).color,
    fillOpacity: 1,
  };
  return L.circleMarker(station, style)
    .bindTooltip(tooltip, { direction: 'top', offset: [0, -6] })
    .on('click', onClick);
}

export function createPinMarker(position: Coordinates, isDraggable: boolean): L.Marker {
  const icon = L.divIcon({ className: classes.pin, iconSize: [24, 24] });
  return L.marker(position, { icon, draggable: isDraggable, interactive: isDraggable, keyboard: false });
}

export function revealPosition(map: L.Map, position: Coordinates): void {
  if (map.getZoom() < MIN_USEFUL_ZOOM) map.setView(position, SITE_ZOOM, { animate: false });
  else if (!map.getBounds().contains(position)) map.panTo(position, { animate: false });
}
